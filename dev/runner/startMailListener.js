import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that calls `onMail({ to, subject, text })` and relays nothing. */
export async function startMailListener(onMail) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream).then(({ to, subject, text }) => {
        onMail({ to: to.text, subject, text });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
