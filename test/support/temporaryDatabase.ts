import {randomUUID} from 'node:crypto';
import pg from 'pg';

/** pg fills the omitted parts of a URL from the PG* variables. */
const getAdminUrl = () => {
  const {TEST_DATABASE_URL, PGHOST} = process.env;
  if (!TEST_DATABASE_URL && !PGHOST) {
    throw new Error(
      'A PostgreSQL server is required: set TEST_DATABASE_URL or PGHOST, or run the command under pg_virtualenv',
    );
  }
  return (
    TEST_DATABASE_URL || `postgresql:///${process.env.PGDATABASE ?? 'postgres'}`
  );
};

const runQuery = async (url, sql, values = []) => {
  const client = new pg.Client(url);
  await client.connect().catch(cause => {
    throw new Error(
      `Cannot connect to the PostgreSQL server of TEST_DATABASE_URL or PGHOST: ${cause.message || cause.code}`,
    );
  });
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
};

export const createTemporaryDatabase = async () => {
  const adminUrl = getAdminUrl();
  const name = `sixprime_test_${randomUUID().replaceAll('-', '')}`;
  const runAdminQuery = sql => runQuery(adminUrl, sql);
  await runAdminQuery(
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
  );
  const url = Object.assign(new URL(adminUrl), {pathname: `/${name}`}).href;

  return {
    url,
    query: (sql, values = []) => runQuery(url, sql, values),
    /** Terminates the open connections and refuses new ones. */
    takeOffline: async () => {
      await runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await runAdminQuery(
        `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`,
      );
    },
    bringOnline: () =>
      runAdminQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
    drop: () => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
};
