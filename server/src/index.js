import { loadConfig } from './config.js';
import { createServer } from './createServer.js';
import { createSmtpMailer } from './platform/mailer.js';
import { runEntryPoint, waitForStopSignal } from './platform/startup.js';

await runEntryPoint(async () => {
  const config = loadConfig(process.env);
  const server = createServer({ config, mailer: createSmtpMailer(config) });
  await server.start();
  server.context.logger.info({ host: config.host, port: config.port }, 'Server started');

  await waitForStopSignal();
  await server.stop();
});
