import assert from 'node:assert/strict';
import {it} from 'node:test';
import {readConfig} from './config';

const DATABASE_URL = 'postgresql://localhost/sixprime';

it('defaults to loopback, 60 requests a minute and no trusted proxy', () => {
  assert.deepEqual(readConfig({DATABASE_URL}), {
    databaseUrl: DATABASE_URL,
    host: '127.0.0.1',
    port: 3000,
    rateLimitPerMinute: 60,
    trustedProxies: '',
  });
});

for (const [name, value] of [
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'localhost:5432'],
  ['HOST', ''],
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
]) {
  it(`names the variable when ${name} is ${JSON.stringify(value)}`, () => {
    assert.throws(() => readConfig({DATABASE_URL, [name]: value}), {
      message: new RegExp(`^${name} `),
    });
  });
}
