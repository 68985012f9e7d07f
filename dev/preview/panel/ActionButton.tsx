import { useState, type ReactElement } from 'react';

interface ActionButtonProps {
  label: string;
  /** A returned string, or the message of a thrown error, is shown below the button. */
  onRun(): string | void | Promise<string | void>;
}

export function ActionButton({
  label,
  onRun,
}: ActionButtonProps): ReactElement {
  const [isRunning, setIsRunning] = useState(false);
  const [message, setMessage] = useState('');

  async function runAction(): Promise<void> {
    setIsRunning(true);
    try {
      setMessage((await onRun()) ?? '');
    } catch (error) {
      setMessage(String(error));
    }
    setIsRunning(false);
  }

  return (
    <>
      <button className="action" disabled={isRunning} onClick={runAction}>
        {label}
      </button>
      {message && <output>{message}</output>}
    </>
  );
}
