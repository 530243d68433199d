import path from 'node:path';
import type {FastifyBaseLogger} from 'fastify';
import {runner} from 'node-pg-migrate';
import pg from 'pg';
import type {Feedback} from '../../domain/feedback';

// Their sum is below the app's 10 s timeout, so the app receives the 503.
const CONNECTION_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 4000;

/** The same path from src/ and from the bundle in dist/. */
const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');

/** Omits the `detail` and `where` of a PostgreSQL error, which can quote the row. */
export const describeError = (error: unknown) => {
  const {code, message} = error as NodeJS.ErrnoException;
  return {code, message};
};

export const applyMigrations = async (
  databaseUrl: string,
  logger: FastifyBaseLogger,
): Promise<void> => {
  await runner({
    databaseUrl: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    },
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    // Replicas that start together take turns.
    advisoryLockMode: 'wait',
    logger,
  });
};

export const createPool = (
  databaseUrl: string,
  logger: FastifyBaseLogger,
): pg.Pool =>
  new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  }).on('error', error =>
    // Without a listener, a dropped idle connection terminates the process.
    logger.warn(
      {error: describeError(error)},
      'Idle database connection failed',
    ),
  );

/** Does nothing if a row with `feedback.id` exists. */
export const insertFeedback = async (
  pool: pg.Pool,
  {id, category, text, diagnostics}: Feedback,
): Promise<void> => {
  await pool.query(
    `INSERT INTO feedback (id, category, text, diagnostics)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO NOTHING`,
    [id, category, text, diagnostics],
  );
};
