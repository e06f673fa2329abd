import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  // Nodemailer reads options from the URL's query; its own default is minutes.
  for (const name of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    url.searchParams.set(name, String(SMTP_TIMEOUT_MS));
  }
  const transport = nodemailer.createTransport(url.href, {from});
  return {
    async send({to, subject, text}) {
      await transport.sendMail({to: {name: '', address: to}, subject, text});
    },
  };
}
