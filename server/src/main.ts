import {createApp} from './app';
import {readConfig} from './config';
import {applyMigrations, describeError} from './database';

const startServer = async () => {
  const config = readConfig(process.env);
  const app = await createApp(config);
  await applyMigrations(config.databaseUrl, app.log);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      app.log.info({signal}, 'Shutting down');
      app.close();
    });
  }
  await app.listen({host: config.host, port: config.port});
};

startServer().catch(error => {
  const {code, message} = describeError(error);
  console.error(`Feedback server failed to start: ${message || code}`);
  process.exit(1);
});
