import {once} from 'node:events';
import http from 'node:http';
import {json} from 'node:stream/consumers';

const RESPONDERS = {
  ok: response => response.end('{"ok":true}'),
  // Held until `completeSlowRequests`.
  slow: () => {},
  down: response => response.destroy(),
  refuse: response => response.writeHead(400).end('{"ok":false}'),
  serverError: response => response.writeHead(503).end('{"ok":false}'),
  captivePortal: response => response.end('<h1>Sign in to Wi-Fi</h1>'),
};

/** Answers `POST /feedback` on a free loopback port, according to `mode`. */
export const startStandInFeedbackServer = async () => {
  const responses = [];
  const server = http.createServer(async (request, response) => {
    standIn.requestBodies.push(await json(request));
    responses.push(response);
    RESPONDERS[standIn.mode](response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const standIn = {
    url: `http://127.0.0.1:${server.address().port}/feedback`,
    mode: 'ok' as keyof typeof RESPONDERS,
    requestBodies: [],
    completeSlowRequests: () =>
      responses
        .filter(response => !response.writableEnded)
        .forEach(RESPONDERS.ok),
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return standIn;
};
