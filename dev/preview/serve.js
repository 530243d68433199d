const http = require('node:http');
const path = require('node:path');
const Metro = require('metro');
const serveStatic = require('serve-static');
const {WebSocketServer} = require('ws');
const {startFeedbackProxy} = require('./feedbackProxy');

const HOST = '127.0.0.1';
const port = Number(process.env.PREVIEW_PORT ?? 8080);

const STATIC_DIRECTORIES = [
  __dirname,
  'assets/fonts',
  'dev/scenes',
  'node_modules/@ant-design/icons-react-native/fonts',
  'node_modules/canvaskit-wasm/bin/full',
].map(directory => path.resolve(__dirname, '../..', directory));

const reporter = {
  update: event => {
    if (event.type === 'bundling_error') {
      console.error(event.error.message);
    }
  },
};

const startPreview = async () => {
  const feedbackProxy = await startFeedbackProxy();
  const metroConfig = await Metro.loadConfig({
    config: require.resolve('./metro.config'),
  });
  const {httpServer} = await Metro.runServer(
    {...metroConfig, reporter, server: {...metroConfig.server, port}},
    {
      host: HOST,
      // Expo's development runtime connects here and logs an error if it cannot.
      websocketEndpoints: {'/message': new WebSocketServer({noServer: true})},
      unstable_extraMiddleware: [
        feedbackProxy,
        ...STATIC_DIRECTORIES.map(directory => serveStatic(directory)),
      ],
    },
  );
  const url = `http://${HOST}:${httpServer.address().port}`;
  console.log(`Sixprime preview: ${url}`);
  // The first build takes about a minute, so it starts before the page is opened.
  http.get(`${url}/dev/index.preview.bundle?platform=web&dev=true`, response =>
    response.resume(),
  );
};

startPreview();
