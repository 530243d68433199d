const {spawn} = require('node:child_process');
const http = require('node:http');
const path = require('node:path');
const readline = require('node:readline');

const ENDPOINT_PATH = '/feedback';

/** Resolves with the server's origin, or with null if it exits before listening. */
const spawnFeedbackServer = () =>
  new Promise(resolve => {
    const child = spawn(
      process.execPath,
      ['--import', 'tsx', 'server/src/main.ts'],
      {
        cwd: path.join(__dirname, '../..'),
        env: {PORT: '0', ...process.env, HOST: '127.0.0.1'},
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    child.on('exit', () => resolve(null));
    readline.createInterface(child.stdout).on('line', line => {
      const origin = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (origin) {
        resolve(origin);
      } else {
        console.log(line);
      }
    });

    process.on('exit', () => child.kill());
    // Node emits no 'exit' event when a signal's default action ends the process.
    ['SIGINT', 'SIGTERM'].forEach(signal =>
      process.once(signal, () => process.exit()),
    );
  });

const forwardRequest = (request, response, url) => {
  const {method, headers} = request;
  const upstreamRequest = http.request(url, {method, headers}, upstream =>
    upstream.pipe(response.writeHead(upstream.statusCode, upstream.headers)),
  );
  request.pipe(upstreamRequest).on('error', () => response.destroy());
};

/**
 * Starts the feedback server if DATABASE_URL is set. Returns middleware that
 * serves it on the preview's own origin, so the server needs no CORS.
 */
const startFeedbackProxy = async () => {
  const origin = process.env.DATABASE_URL ? await spawnFeedbackServer() : null;
  console.log(
    origin
      ? `Feedback server: ${origin}${ENDPOINT_PATH}`
      : 'Feedback server: not running, so feedback stays queued. Set DATABASE_URL to a PostgreSQL database to start it.',
  );

  return (request, response, next) => {
    if (request.url === '/preview-config.json') {
      response.end(JSON.stringify({feedbackUrl: origin && ENDPOINT_PATH}));
    } else if (origin && request.url === ENDPOINT_PATH) {
      forwardRequest(request, response, origin + ENDPOINT_PATH);
    } else {
      next();
    }
  };
};

module.exports = {startFeedbackProxy};
