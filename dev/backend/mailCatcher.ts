import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {
  SMTPServer,
  type SMTPServerDataStream,
  type SMTPServerSession,
} from 'smtp-server';
import type { BackendPorts } from './addresses';
import { buildJsonReply, startHttpServer } from './httpServer';
import type { InboxMessage } from './inboxClient';
import { listenOnLoopback } from './ports';

const MAX_MESSAGE_COUNT = 500;

function formatInbox(messages: InboxMessage[]): string {
  const lines = messages.map(
    ({ receivedAtMs, to, subject }) =>
      `${new Date(receivedAtMs).toLocaleTimeString()}  ${to}  ${subject}`,
  );
  return (
    lines.join('\n') ||
    'No mail yet. Request a sign-in code, then reload this page.'
  );
}

/** Accepts all mail and delivers none. The inbox serves it as JSON at `/messages[?to=ADDRESS]` and as text at `/`. */
export async function startMailCatcher(
  ports: Pick<BackendPorts, 'smtp' | 'inbox'>,
): Promise<{ stop(): Promise<void> }> {
  const messages: InboxMessage[] = [];
  let nextMessageId = 1;

  async function storeMessage(
    stream: SMTPServerDataStream,
    { envelope }: SMTPServerSession,
  ): Promise<void> {
    const {
      subject = '',
      text = '',
      html = '',
    } = await PostalMime.parse(await buffer(stream));
    for (const { address } of envelope.rcptTo) {
      messages.unshift({
        id: nextMessageId++,
        to: address,
        subject,
        text,
        html,
        receivedAtMs: Date.now(),
      });
    }
    messages.splice(MAX_MESSAGE_COUNT);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      storeMessage(stream, session).then(() => callback(), callback);
    },
  });
  smtpServer.on('error', error =>
    console.warn(`SMTP catcher: ${error.message}`),
  );
  await listenOnLoopback(smtpServer.server, ports.smtp);

  const inboxServer = await startHttpServer(ports.inbox, async (_, url) => {
    if (url.pathname !== '/messages') {
      return {
        status: 200,
        headers: { 'content-type': 'text/plain; charset=utf-8' },
        body: formatInbox(messages),
      };
    }
    const recipient = url.searchParams.get('to');
    return buildJsonReply(
      messages.filter(({ to }) => recipient === null || to === recipient),
    );
  });

  return {
    async stop() {
      await inboxServer.stop();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}
