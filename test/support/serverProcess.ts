import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Starts the real feedback server on a free loopback port. Rejects with its output if it exits. */
export const startServerProcess = async (databaseUrl, variables = {}) => {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/main.ts'],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        HOST: '127.0.0.1',
        PORT: '0',
        RATE_LIMIT_PER_MINUTE: undefined,
        TRUSTED_PROXIES: undefined,
        ...variables,
      },
    },
  );
  const closed = once(child, 'close');
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));

  const waitForOutput = async pattern => {
    while (!pattern.test(output)) {
      await Promise.race([
        once(child.stdout, 'data'),
        closed.then(([exitCode]) => {
          throw new Error(`Server exited with code ${exitCode}: ${output}`);
        }),
      ]);
    }
    return pattern.exec(output);
  };

  const [, origin] = await waitForOutput(/listening at (http:[^"]+)"/);
  const url = `${origin}/feedback`;
  const postRaw = (body, headers = {}) =>
    fetch(url, {
      method: 'POST',
      headers: {'Content-Type': 'application/json', ...headers},
      body,
    });

  return {
    url,
    postRaw,
    post: (body, headers = {}) => postRaw(JSON.stringify(body), headers),
    getOutput: () => output,
    waitForOutput,
    /** Sends SIGTERM and resolves with the exit code. */
    stop: async () => {
      if (!child.killed) {
        child.kill('SIGTERM');
      }
      const [exitCode] = await closed;
      return exitCode;
    },
  };
};
