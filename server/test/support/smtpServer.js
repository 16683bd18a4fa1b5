import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_ADDRESS } from './ports.js';

/** Starts a real SMTP server that collects the parsed messages. */
export async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.push(await simpleParser(stream));
      callback();
    },
  });
  const netServer = smtpServer.listen(0, LOOPBACK_ADDRESS);
  await once(netServer, 'listening');
  return {
    url: `smtp://${LOOPBACK_ADDRESS}:${netServer.address().port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
