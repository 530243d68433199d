import assert from 'node:assert/strict';
import {once} from 'node:events';
import http from 'node:http';
import {afterEach, beforeEach, describe, it} from 'node:test';
import {createFeedback} from '../../test/support/createFeedback';
import {startServerProcess} from '../../test/support/serverProcess';
import {createTemporaryDatabase} from '../../test/support/temporaryDatabase';

let database;
let servers = [];

beforeEach(async () => {
  database = await createTemporaryDatabase();
  servers = [];
});

afterEach(async () => {
  await Promise.all(servers.map(server => server.stop()));
  await database?.drop();
});

const startServer = async (variables = {}) => {
  const server = await startServerProcess(database.url, variables);
  servers.push(server);
  return server;
};

const postForStatus = async (server, forwardedFor = '') => {
  const response = await server.post(createFeedback(), {
    'X-Forwarded-For': forwardedFor,
  });
  return response.status;
};

describe('start-up', () => {
  it('keeps the stored rows across a restart', async () => {
    const server = await startServer();
    await server.post(createFeedback());
    await server.stop();

    await startServer();

    assert.equal((await database.query('SELECT id FROM feedback')).length, 1);
  });

  it('starts two replicas together on an empty database', async () => {
    const replicas = await Promise.all([startServer(), startServer()]);

    const statuses = await Promise.all(
      replicas.map(replica => postForStatus(replica)),
    );

    assert.deepEqual(statuses, [200, 200]);
  });

  it('exits with the cause when the database refuses connections', async () => {
    await database.takeOffline();

    await assert.rejects(
      startServer(),
      /code 1: .*failed to start: .*not currently accepting connections/s,
    );
  });
});

describe('rate limit', () => {
  it('returns 429 above RATE_LIMIT_PER_MINUTE', async () => {
    const server = await startServer({RATE_LIMIT_PER_MINUTE: '2'});

    const statuses = [
      await postForStatus(server),
      await postForStatus(server),
      await postForStatus(server),
    ];

    assert.deepEqual(statuses, [200, 200, 429]);
  });

  it('counts each client separately behind a trusted proxy', async () => {
    const server = await startServer({
      RATE_LIMIT_PER_MINUTE: '1',
      TRUSTED_PROXIES: 'loopback',
    });

    const statuses = [
      await postForStatus(server, '192.0.2.1'),
      await postForStatus(server, '192.0.2.2'),
      await postForStatus(server, '192.0.2.1'),
    ];

    assert.deepEqual(statuses, [200, 200, 429]);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const server = await startServer({RATE_LIMIT_PER_MINUTE: '1'});
    await postForStatus(server, '192.0.2.1');

    assert.equal(await postForStatus(server, '192.0.2.2'), 429);
  });
});

describe('database outage', () => {
  it('returns 503 during the outage and 200 after it', async () => {
    const server = await startServer();
    const statusBefore = await postForStatus(server);

    await database.takeOffline();
    const statusDuring = await postForStatus(server);
    await database.bringOnline();
    const statusAfter = await postForStatus(server);

    assert.deepEqual(
      [statusBefore, statusDuring, statusAfter],
      [200, 503, 200],
    );
  });
});

describe('logs', () => {
  it('omit the text of stored, invalid, malformed and failed requests', async () => {
    const text = 'confidential remark';
    const server = await startServer();

    await server.post(createFeedback({text}));
    await server.post(createFeedback({text: [text]}));
    await server.postRaw(text);
    await database.query('ALTER TABLE feedback ADD CHECK (false) NOT VALID');
    await server.post(createFeedback({text}));
    await server.stop();

    assert.match(server.getOutput(), /Insert failed/);
    assert.doesNotMatch(server.getOutput(), /confidential/);
  });

  it("omit the client's IP address", async () => {
    const server = await startServer({
      RATE_LIMIT_PER_MINUTE: '1',
      TRUSTED_PROXIES: 'loopback',
    });

    await postForStatus(server, '192.0.2.1');
    await postForStatus(server, '192.0.2.1');
    await server.stop();

    assert.match(server.getOutput(), /Request rejected/);
    assert.doesNotMatch(server.getOutput(), /192\.0\.2\.1/);
  });
});

describe('shutdown', () => {
  it(
    'completes a request in flight, then exits with code 0',
    {timeout: 30_000},
    async () => {
      const server = await startServer();
      const request = http.request(server.url, {
        method: 'POST',
        headers: {'Content-Type': 'application/json', Expect: '100-continue'},
        agent: new http.Agent({keepAlive: true}),
      });
      await once(request, 'continue');

      const exitCode = server.stop();
      await server.waitForOutput(/Shutting down/);
      request.end(JSON.stringify(createFeedback()));
      const [response] = await once(request, 'response');

      assert.equal(response.resume().statusCode, 200);
      assert.equal(await exitCode, 0);
    },
  );
});
