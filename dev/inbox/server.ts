import cors from 'cors';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { InboxMessage } from './client';
import { renderInboxPage } from './page';

const MAX_MESSAGE_COUNT = 1000;

/** Creates an SMTP server that keeps messages in memory, and a web app that lists them. */
export function createInbox() {
  let messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const id = (messages[0]?.id ?? 0) + 1;
        const to = envelope.rcptTo.map(({ address }) => address.toLowerCase());
        const message = { id, to, subject, text, received_at: Date.now() };
        messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
        callback();
      }, callback);
    },
  });
  // Without a listener, a client that resets its connection would end the process.
  smtpServer.on('error', (error) => console.error(`SMTP connection failed: ${error.message}`));

  const app = express();
  app.get('/', (_request, response) => {
    response.send(renderInboxPage(messages));
  });
  app.get('/messages', cors(), (request, response) => {
    const { to } = request.query;
    response.json(
      typeof to === 'string'
        ? messages.filter((message) => message.to.includes(to.toLowerCase()))
        : messages,
    );
  });

  return { smtpServer, app };
}
