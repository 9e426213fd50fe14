import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createCertificate } from './certificates.js';

/**
 * An SMTP server on loopback that offers STARTTLS with a self-signed certificate, as local relays
 * do. Each entry of `messages` is `{ recipient, source }`.
 */
export async function startSmtpServer(certificateDirectory) {
  const { TLS_CERTIFICATE_FILE, TLS_KEY_FILE } = createCertificate(certificateDirectory, 'smtp');
  const messages = [];
  const server = new SMTPServer({
    cert: readFileSync(TLS_CERTIFICATE_FILE),
    key: readFileSync(TLS_KEY_FILE),
    disabledCommands: ['AUTH'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      text(stream).then((source) => {
        messages.push({ recipient: envelope.rcptTo[0].address, source });
        callback();
      }, callback);
    },
  });
  // A killed client resets its connection.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    messages,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
