import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {vi} from 'vitest';

/** A real SMTP server on a free loopback port. */
export async function startMailbox() {
  const unread = [];
  const refused = new Set();
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo: ({address}, _session, done) =>
      done(refused.has(address) ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, {envelope}, done) {
      const {from, subject, text} = await simpleParser(stream);
      const to = envelope.rcptTo.map(recipient => recipient.address);
      unread.push({to, from: from.value[0].address, subject, text});
      done();
    },
  });
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  /** Waits for the next mail to this address, and takes it. */
  const nextMail = (email: string) =>
    vi.waitUntil(
      () => {
        const index = unread.findIndex(mail => mail.to.includes(email));
        return index >= 0 && unread.splice(index, 1)[0];
      },
      {timeout: 60_000},
    );

  return {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${socket.address().port}`,
      MAIL_FROM: 'codes@example.com',
    },
    unread,
    refused,
    nextMail,
    nextCode: async (email: string) =>
      /\d{6}/.exec((await nextMail(email)).text)[0],
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
