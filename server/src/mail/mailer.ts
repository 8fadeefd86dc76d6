import {SECOND_MS} from '@vms/core/duration';
import type {Settings} from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted it, which is not yet delivery. */
  send(mail: Mail): Promise<void>;
}

const SENDER_NAME = 'Vehicle Maintenance Savings';
const TIMEOUT_MS = 10 * SECOND_MS;
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

/** For test money with no mail server. Live mode does not start without one. */
const consoleMailer: Mailer = {
  async send({to, subject}) {
    // Standard output is for a command's result, which a script may be parsing.
    console.error(`Mail to ${to}: ${subject}`);
  },
};

/** On live money, a code never crosses a network unencrypted. */
export function needsTls(smtpUrl: string, mode: Settings['VMS_MODE']): boolean {
  return mode === 'live' && !THIS_MACHINE.includes(new URL(smtpUrl).hostname);
}

export function mailerFor({
  SMTP_URL,
  MAIL_FROM = 'no-reply@localhost',
  VMS_MODE,
}: Settings): Mailer {
  if (!SMTP_URL) return consoleMailer;
  const options = {
    url: SMTP_URL,
    requireTLS: needsTls(SMTP_URL, VMS_MODE),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  return {
    async send({to, ...content}) {
      // Loaded late, since most operator commands send no mail.
      const {createTransport} = await import('nodemailer');
      await createTransport(options)
        .sendMail({
          from: {name: SENDER_NAME, address: MAIL_FROM},
          // A plain string would be read as a list of addresses.
          to: {name: '', address: to},
          ...content,
        })
        .catch((error: {code?: string; responseCode?: number}) => {
          // The server's own words quote the address, which must stay out of the log.
          const reason = [error.code, error.responseCode].join(' ').trim();
          throw new Error(`The mail was not sent: ${reason}`);
        });
    },
  };
}
