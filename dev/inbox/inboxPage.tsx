/** @jsxImportSource hono/jsx */
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { html, raw } from 'hono/html';
import type { FC } from 'hono/jsx';
import type { InboxMessage } from './inboxMessage';
import type { ReceivedMessage } from './smtpInbox';

const STYLES = `
body{margin:0;display:grid;grid-template-columns:minmax(180px,340px) 1fr;height:100vh;font:15px/1.4 system-ui;color:#17131f}
nav{overflow:auto;border-right:1px solid #e4e0f2}
h1{margin:0;padding:16px;font-size:18px}
nav a{display:block;padding:10px 16px;border-top:1px solid #e4e0f2;color:inherit;text-decoration:none}
nav a:hover,nav a[aria-current]{background:#e6dffd}
nav b,nav small{display:block;overflow:hidden;text-overflow:ellipsis;white-space:nowrap}
main{background:#f0f0ff}
iframe{display:block;width:100%;height:100%;border:0}
main p{max-width:340px;margin:24px;padding:12px 16px;border-radius:18px;background:#fff;white-space:pre-wrap;overflow-wrap:anywhere}`;

const RELOAD_SCRIPT = `setInterval(async () => {
  const count = await (await fetch('/api/count')).json();
  if (count !== document.querySelectorAll('nav a').length) location.reload();
}, 1000)`;

const MessageBody: FC<{ message: InboxMessage }> = ({ message }) =>
  message.html ? (
    <iframe
      title={message.subject}
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc={`${message.html}<base target="_blank">`}
    />
  ) : (
    <p>
      {message.text.split(/(https?:\/\/\S+)/).map((part, index) =>
        index % 2 ? (
          <a href={part} target="_blank">
            {part}
          </a>
        ) : (
          part
        ),
      )}
    </p>
  );

const InboxPage: FC<{ messages: InboxMessage[]; selected?: InboxMessage }> = ({
  messages,
  selected,
}) => (
  <html lang="en">
    <head>
      <meta name="viewport" content="width=device-width" />
      <title>Wrenvite inbox</title>
      <style>{raw(STYLES)}</style>
    </head>
    <body>
      <nav>
        <h1>Inbox ({messages.length})</h1>
        {messages
          .map((message, index) => (
            <a href={`/?index=${index}`} aria-current={message === selected ? 'page' : undefined}>
              <small>
                {message.channel === 'sms' ? 'Text' : 'Email'} to {message.to}
              </small>
              <b>{message.subject || message.text}</b>
            </a>
          ))
          .reverse()}
      </nav>
      <main>{selected ? <MessageBody message={selected} /> : <p>No messages yet.</p>}</main>
      <script>{raw(RELOAD_SCRIPT)}</script>
    </body>
  </html>
);

export function startInboxPage(
  messages: ReceivedMessage[],
  address: { hostname: string; port: number },
): void {
  const app = new Hono()
    .use('/api/*', cors())
    .get('/api/messages', (context) =>
      context.json(messages.map(({ source, ...message }) => message)),
    )
    .get('/api/count', (context) => context.json(messages.length))
    .get('/', (context) => {
      const selected = messages.at(Number(context.req.query('index') ?? -1));
      return context.html(
        html`<!doctype html>${(<InboxPage messages={messages} selected={selected} />)}`,
      );
    });
  serve({ fetch: app.fetch, ...address });
}
