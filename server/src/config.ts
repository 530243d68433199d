import {number, object, string} from 'yup';

const integerSchema = number()
  .integer()
  .typeError('${path} must be an integer, received "${originalValue}"');

const environmentSchema = object({
  DATABASE_URL: string()
    .required('DATABASE_URL is required: postgresql://user:password@host/name')
    .matches(/^postgres(ql)?:\/\//, {
      message: 'DATABASE_URL must start with postgresql://',
      excludeEmptyString: true,
    }),
  HOST: string().min(1).default('127.0.0.1'),
  PORT: integerSchema.min(0).max(65_535).default(3000),
  RATE_LIMIT_PER_MINUTE: integerSchema.min(1).default(60),
  TRUSTED_PROXIES: string().default(''),
});

/** Throws a `ValidationError` that names the invalid variable. */
export const readConfig = (environment: NodeJS.ProcessEnv) => {
  const variables = environmentSchema.validateSync(environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxies: variables.TRUSTED_PROXIES,
  };
};

export type Config = ReturnType<typeof readConfig>;
