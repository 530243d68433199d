import {spawn} from 'node:child_process';
import {once} from 'node:events';
import readline from 'node:readline';
import {test as baseTest, expect} from '../support/browser';
import {openFeedback, sendFeedback} from '../support/feedbackPage';
import {createTemporaryDatabase} from '../support/temporaryDatabase';

const readPreviewUrl = async preview => {
  for await (const line of readline.createInterface(preview.stdout)) {
    if (line.startsWith('Sixprime preview: ')) {
      return line.split(' ').at(-1);
    }
  }
  throw new Error('The preview exited before printing its URL');
};

/** Runs against a second preview, started with a DATABASE_URL. */
const test = baseTest.extend({
  // Playwright requires a destructuring pattern, even for a fixture with no dependencies.
  database: async ({}, runTest) => {
    const database = await createTemporaryDatabase();
    await runTest(database);
    await database.drop();
  },
  baseURL: async ({database}, runTest) => {
    const preview = spawn(process.execPath, ['dev/preview/serve.js'], {
      env: {
        ...process.env,
        DATABASE_URL: database.url,
        PORT: '0',
        PREVIEW_PORT: '0',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(preview, 'exit');
    await runTest(await readPreviewUrl(preview));
    preview.kill();
    await exited;
  },
});

test('feedback sent from the preview arrives in the table', async ({
  phone,
  database,
}) => {
  const text = 'It\'s "great" 📷\n素晴らしい';
  await openFeedback(phone);

  await sendFeedback(phone, text);

  await expect(phone.getText(/^Sent$/)).toBeVisible();
  expect(await database.query('SELECT text FROM feedback')).toEqual([{text}]);
});
