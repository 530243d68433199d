import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import {createFeedback, DIAGNOSTICS} from '../../test/support/createFeedback';
import {startServerProcess} from '../../test/support/serverProcess';
import {createTemporaryDatabase} from '../../test/support/temporaryDatabase';

let database;
let server;

const readRows = ({id}) =>
  database.query(
    'SELECT category, text, diagnostics FROM feedback WHERE id = $1',
    [id],
  );

describe('POST /feedback', () => {
  before(async () => {
    database = await createTemporaryDatabase();
    server = await startServerProcess(database.url, {
      RATE_LIMIT_PER_MINUTE: '1000',
    });
  });

  after(async () => {
    await server?.stop();
    await database?.drop();
  });

  it('returns 200 with {ok: true}', async () => {
    const response = await server.post(createFeedback());

    assert.equal(response.status, 200);
    assert.deepEqual(await response.json(), {ok: true});
  });

  for (const [description, text] of Object.entries({
    emoji: 'Love it 📷 👨‍👩‍👧‍👦 🇬🇧',
    'other scripts': 'カメラが好き، الكاميرا رائعة, отлично',
    'combining marks': 'Cafe\u0301 and caf\u00e9',
    quotes: 'It\'s "great", “really” \\ `yes`',
    'SQL text': "'); DROP TABLE feedback; -- $1",
    'line breaks and surrounding whitespace': '  One\r\ntwo\n\tthree\n',
    '2,000 emoji': '📷'.repeat(2000),
  })) {
    it(`stores ${description} exactly`, async () => {
      const feedback = createFeedback({category: 'bug', text});

      await server.post(feedback);

      assert.deepEqual(await readRows(feedback), [
        {category: 'bug', text, diagnostics: null},
      ]);
    });
  }

  it('stores only the documented diagnostics', async () => {
    const feedback = createFeedback({
      includeDiagnostics: true,
      diagnostics: {...DIAGNOSTICS, ownerName: 'Ada'},
    });

    await server.post(feedback);

    const [row] = await readRows(feedback);
    assert.deepEqual(row.diagnostics, DIAGNOSTICS);
  });

  it('stores no diagnostics when includeDiagnostics is false', async () => {
    const feedback = createFeedback({diagnostics: DIAGNOSTICS});

    await server.post(feedback);

    const [row] = await readRows(feedback);
    assert.equal(row.diagnostics, null);
  });

  it('accepts 50 concurrent posts of one id and stores one row', async () => {
    const feedback = createFeedback();

    const responses = await Promise.all(
      Array.from({length: 50}, () => server.post(feedback)),
    );

    assert.deepEqual(
      responses.map(({status}) => status),
      Array(50).fill(200),
    );
    assert.equal((await readRows(feedback)).length, 1);
  });

  it('stores each of 50 concurrent posts with its own text', async () => {
    const posts = Array.from({length: 50}, (_, index) =>
      createFeedback({text: `Concurrent post ${index}`}),
    );

    await Promise.all(posts.map(feedback => server.post(feedback)));

    for (const feedback of posts) {
      const [row] = await readRows(feedback);
      assert.equal(row.text, feedback.text);
    }
  });

  it('keeps the first text when an id is repeated', async () => {
    const feedback = createFeedback({text: 'The first text'});
    await server.post(feedback);

    await server.post({...feedback, text: 'The second text'});

    const [row] = await readRows(feedback);
    assert.equal(row.text, 'The first text');
  });

  for (const [description, field, overrides] of [
    ['a missing id', 'id', {id: undefined}],
    ['an id that is not a UUID', 'id', {id: '42'}],
    ['an unknown category', 'category', {category: 'praise'}],
    ['9 characters', 'text', {text: '123456789'}],
    ['2,001 emoji', 'text', {text: '📷'.repeat(2001)}],
    ['a NUL character', 'text', {text: 'Before \0 and after'}],
    ['a lone surrogate', 'text', {text: 'Before \ud83d and after'}],
    ['a number as text', 'text', {text: 12345678901}],
    ['null as text', 'text', {text: null}],
    [
      'a string as a boolean',
      'includeDiagnostics',
      {includeDiagnostics: 'true'},
    ],
    ['an array as diagnostics', 'diagnostics', {diagnostics: []}],
    [
      'a NUL character in diagnostics',
      'diagnostics.locale',
      {diagnostics: {...DIAGNOSTICS, locale: '\0'}},
    ],
  ]) {
    it(`returns 400 naming ${field} for ${description}`, async () => {
      const response = await server.post(createFeedback(overrides));

      assert.equal(response.status, 400);
      assert.equal((await response.json()).field, field);
    });
  }

  for (const [description, body] of Object.entries({
    'malformed JSON': '{"id": ',
    'an empty body': '',
    'a JSON null': 'null',
    'a JSON array': '[]',
    'invalid UTF-8': Buffer.from(
      JSON.stringify(createFeedback({text: 'Très bonne caméra'})),
      'latin1',
    ),
  })) {
    it(`returns 400 naming body for ${description}`, async () => {
      const response = await server.postRaw(body);

      assert.equal(response.status, 400);
      assert.equal((await response.json()).field, 'body');
    });
  }

  it('accepts a body of exactly 64 KB', async () => {
    const body = JSON.stringify(createFeedback()).padEnd(65_536);

    assert.equal((await server.postRaw(body)).status, 200);
  });

  it('returns 413 for a body above 64 KB', async () => {
    const body = JSON.stringify(createFeedback()).padEnd(65_537);

    assert.equal((await server.postRaw(body)).status, 413);
  });

  it('returns 415 for a content type other than JSON', async () => {
    const response = await server.post(createFeedback(), {
      'Content-Type': 'text/plain',
    });

    assert.equal(response.status, 415);
  });
});
