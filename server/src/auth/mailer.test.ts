import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {createSmtpMailer} from './mailer';

const MAIL = {
  to: 'ada@example.com',
  subject: '123456 is your Riffle code',
  text: 'Body',
};

async function startSmtpServer(options = {}) {
  const deliveries = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, {envelope}, callback) {
      deliveries.push({
        recipients: envelope.rcptTo.map(({address}) => address),
        message: await text(stream),
      });
      callback();
    },
    ...options,
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise(resolve => server.close(resolve)));
  const url = `smtp://127.0.0.1:${server.server.address().port}`;
  return {
    deliveries,
    mailer: createSmtpMailer(url, 'Riffle <code@example.com>'),
  };
}

it('delivers a mail over SMTP', async () => {
  const {deliveries, mailer} = await startSmtpServer();

  await mailer.send(MAIL);

  expect(deliveries).toEqual([
    {
      recipients: [MAIL.to],
      message: expect.stringContaining(`Subject: ${MAIL.subject}`),
    },
  ]);
});

it('rejects when the server refuses the recipient', async () => {
  const {mailer} = await startSmtpServer({
    onRcptTo: (_address, _session, callback) =>
      callback(new Error('no such mailbox')),
  });

  await expect(mailer.send(MAIL)).rejects.toThrow('no such mailbox');
});
