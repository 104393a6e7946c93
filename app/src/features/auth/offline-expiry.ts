import { MINUTE_MS } from '@tele/contract/common';
import type { UserSession } from '../../sync/user-session';

/** Online, the server ends an expired session. Offline, the device must do so itself. */
export function watchOfflineExpiry(session: UserSession, onExpired: () => void): () => void {
  const { connection, feed, expiresAt } = session;
  function checkExpiry(): void {
    const isExpired = feed.getServerTime() >= new Date(expiresAt);
    if (isExpired && connection.getStatus() === 'offline') onExpired();
  }
  const timer = setInterval(checkExpiry, MINUTE_MS);
  const unsubscribe = connection.subscribe(checkExpiry);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
