import { once } from 'node:events';
import { createServer } from 'node:http';
import escapeHtml from 'escape-html';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

function renderInboxPage(messages) {
  const sections = messages.map(
    ({ to, subject, html }) =>
      `<h3>${escapeHtml(subject)} → ${escapeHtml(to)}</h3>
       <iframe sandbox srcdoc="${escapeHtml(html)}" style="width:100%;height:420px;border:0"></iframe>`,
  );
  return `<!doctype html><meta charset="utf-8"><title>Pauta inbox</title>
    <body style="font-family:sans-serif;max-width:640px;margin:auto"><h1>Inbox</h1>${sections.join('')}`;
}

/** Accepts SMTP and serves the messages, newest first: `/` as a page, `/messages?to=` as JSON. */
export async function startMailInbox({ ports }) {
  const messages = [];

  async function storeMessage(stream, { envelope }) {
    const source = Buffer.concat(await stream.toArray());
    const { subject, text, html, messageId } = await simpleParser(source);
    const to = envelope.rcptTo[0].address;
    messages.unshift({ to, subject, text, html, messageId, source: source.toString() });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) =>
      storeMessage(stream, session).then(() => callback(), callback),
  });
  const httpServer = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    if (pathname === '/messages') {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(messages.filter(({ to }) => to === searchParams.get('to'))));
    } else {
      response.setHeader('Content-Type', 'text/html');
      response.end(renderInboxPage(messages));
    }
  });

  await once(smtpServer.listen(ports.smtp, '127.0.0.1'), 'listening');
  await once(httpServer.listen(ports.inbox, '127.0.0.1'), 'listening');
  return async function stopMailInbox() {
    smtpServer.close();
    httpServer.close();
  };
}
