import path from 'node:path';
import DataLoader from 'dataloader';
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

/** Skips each row whose id exists. The order by id prevents a deadlock between two statements. */
const insertRows = (pool: pg.Pool, rows: readonly Feedback[]) =>
  pool.query(
    `INSERT INTO feedback (id, category, text, diagnostics)
     SELECT id, category, text, diagnostics
     FROM json_populate_recordset(NULL::feedback, $1) WITH ORDINALITY
     ORDER BY id, ordinality
     ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(rows)],
  );

/** Returns a function that resolves once its row is committed. Requests that arrive together share one statement. */
export const createFeedbackWriter = (pool: pg.Pool) => {
  const loader = new DataLoader(
    async (rows: readonly Feedback[]) => {
      await insertRows(pool, rows);
      return rows;
    },
    {cache: false, batchScheduleFn: setImmediate},
  );
  return (feedback: Feedback) => loader.load(feedback);
};
