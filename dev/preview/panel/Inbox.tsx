import { useEffect, useState, type ReactElement } from 'react';
import {
  extractSignInCode,
  fetchInbox,
  type InboxMessage,
} from '../../backend/inboxClient';
import { SEED_ORGANISATIONS, UNLINKED_EMAIL } from '../../seed/organisations';
import type { PhoneProps } from './PanelCard';

const POLL_INTERVAL_MS = 1000;

function CopyButton({ text }: { text: string }): ReactElement {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <button
      className="copy"
      onClick={() =>
        navigator.clipboard.writeText(text).then(() => setIsCopied(true))
      }
      onBlur={() => setIsCopied(false)}
    >
      <span>{text}</span>
      <small>{isCopied ? 'Copied' : 'Copy'}</small>
    </button>
  );
}

export function TestLogins(): ReactElement {
  const [town, county] = SEED_ORGANISATIONS;
  const groups = {
    [`${town.name}, with sample data`]: Object.values(town.members).map(
      ({ email }) => email,
    ),
    [`${county.name}, empty`]: [county.members.driver.email],
    'No organisation': [UNLINKED_EMAIL],
  };
  return (
    <>
      {Object.entries(groups).map(([title, emails]) => (
        <fieldset key={title}>
          <legend>{title}</legend>
          {emails.map(email => (
            <CopyButton key={email} text={email} />
          ))}
        </fieldset>
      ))}
    </>
  );
}

export function Inbox({ phone }: PhoneProps): ReactElement {
  const { addresses } = phone.config;
  const [messages, setMessages] = useState<InboxMessage[] | null>([]);
  useEffect(() => {
    const timer = setInterval(
      () => fetchInbox(addresses).then(setMessages, () => setMessages(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [addresses]);

  if (!messages) {
    return <p>The inbox does not answer. Start `npm run dev` again.</p>;
  }
  const [message] = messages;
  if (!message) {
    return <p>Enter a test login on the phone. Its code appears here.</p>;
  }
  return (
    <fieldset className="code">
      <legend>
        {message.to}, {new Date(message.receivedAtMs).toLocaleTimeString()}
      </legend>
      <CopyButton
        key={message.id}
        text={extractSignInCode(message) ?? message.subject}
      />
    </fieldset>
  );
}
