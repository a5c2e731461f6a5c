import { escape } from 'es-toolkit';

import type { InboxMessage } from './client';

const STYLES = `
  body { margin: 0 auto; padding: 24px 16px; max-width: 680px; background: #f3f5f8; color: #16202c;
    font: 15px/1.5 system-ui, sans-serif; }
  article { margin: 12px 0; padding: 16px 20px; border: 1px solid #dfe4eb; border-radius: 12px;
    background: #fff; }
  h2 { margin: 0; font-size: 17px; }
  small { color: #55637a; }
  p { margin: 12px 0 0; white-space: pre-wrap; overflow-wrap: anywhere; }`;

function renderMessage({ to, subject, text, received_at }: InboxMessage): string {
  return `<article>
    <h2>${escape(subject)}</h2>
    <small>${escape(to.join(', '))} · ${new Date(received_at).toLocaleTimeString()}</small>
    <p>${escape(text.trim())}</p>
  </article>`;
}

export function renderInboxPage(messages: readonly InboxMessage[]): string {
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="refresh" content="5">
    <title>Shelfroute inbox</title>
    <style>${STYLES}</style>
    <h1>Inbox</h1>
    ${messages.map(renderMessage).join('') || '<p>No mail yet. Sign-in codes and invitations appear here.</p>'}`;
}
