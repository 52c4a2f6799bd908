import { type ReactNode, useEffect, useState } from 'react';
import { findSignInCode, TEST_LOGINS } from '../../testLogins';

const POLL_INTERVAL_MS = 1000;

interface CapturedMail {
  to: string;
  text: string;
}

function CopyButton({ text, className }: { text: string; className: string }): ReactNode {
  return (
    <button className={className} title="Copy" onClick={() => navigator.clipboard.writeText(text)}>
      {text}
    </button>
  );
}

/** The test logins, and any other address that was sent a code, each with its latest code. */
export function TestLogins(): ReactNode {
  const [messages, setMessages] = useState<CapturedMail[]>([]);
  useEffect(() => {
    const loadMessages = (): Promise<void> =>
      fetch('/dev/mail')
        .then(response => response.json())
        .then(setMessages, () => setMessages([]));
    const interval = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const codeRecipients = messages
    .filter(message => findSignInCode([message]))
    .map(message => message.to);
  const emails = [...new Set([...TEST_LOGINS.map(login => login.email), ...codeRecipients])];
  return (
    <section>
      <h2>Test logins</h2>
      {emails.map(email => {
        const code = findSignInCode(messages.filter(message => message.to === email));
        return (
          <div key={email} className="row">
            <CopyButton className="link" text={email} />
            {code && <CopyButton className="code" text={code} />}
          </div>
        );
      })}
      <p>
        Click to copy. A code appears here after Continue.{' '}
        <a href="/dev/mail" target="_blank">
          All mail
        </a>
      </p>
    </section>
  );
}
