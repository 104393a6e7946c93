import type { CaughtMessage } from '../stand-ins/inbox';

export async function fetchInbox(): Promise<CaughtMessage[]> {
  const response = await fetch('/dev/inbox');
  return (await response.json()) as CaughtMessage[];
}
