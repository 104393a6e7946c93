import { useEffect, useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { SAMPLE_PASSWORD, sampleAccounts, type AccountName } from '../sample/directory';
import type { CaughtMessage } from '../stand-ins/inbox';
import { fetchInbox } from './fetch-inbox';

const INBOX_POLL_INTERVAL_MS = 1000;

function Phone({
  name,
  initialAccount,
}: {
  name: string;
  initialAccount: AccountName;
}): ReactElement {
  const [account, setAccount] = useState<string>(initialAccount);
  return (
    <section className="phone">
      <label>
        {name}
        <select value={account} onChange={(event) => setAccount(event.target.value)}>
          {Object.entries(sampleAccounts).map(([identifier, { description }]) => (
            <option key={identifier} value={identifier}>{`${identifier}: ${description}`}</option>
          ))}
        </select>
      </label>
      <iframe
        key={account}
        title={name}
        src={`phone.html?phone=${name}&account=${account}`}
        allow="camera; microphone; autoplay"
      />
    </section>
  );
}

function CaughtMessages(): ReactElement[] {
  const [messages, setMessages] = useState<CaughtMessage[]>([]);
  useEffect(() => {
    const timer = setInterval(
      () => void fetchInbox().then(setMessages, console.error),
      INBOX_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return messages
    .map(({ channel, to, text, at }, index) => (
      <article key={index}>
        <b>{channel.toUpperCase()}</b> to {to} at {new Date(at).toLocaleTimeString()}
        <p>{text}</p>
      </article>
    ))
    .reverse();
}

createRoot(document.body).render(
  <main>
    <Phone name="Requester" initialAccount="emergency" />
    <Phone name="Expert" initialAccount="internist" />
    <aside>
      <h1>Ask for an opinion, and give it</h1>
      <ol>
        <li>On the left, press New request, fill it in and press Send.</li>
        <li>On the right, open it, press Reply and send an opinion.</li>
        <li>For a stroke alert, switch the expert to the neurologist.</li>
        <li>
          To file a request from outside, open the{' '}
          <a href="portal/" target="_blank">
            stand-in portal
          </a>
          .
        </li>
      </ol>
      <p>
        The app itself is at <a href="/">/</a>. Each account’s password is{' '}
        <code>{SAMPLE_PASSWORD}</code>, and its code appears below.
      </p>
      <h2>Mail, SMS and push</h2>
      <CaughtMessages />
    </aside>
  </main>,
);
