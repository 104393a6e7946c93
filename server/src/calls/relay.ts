import { createHmac } from 'node:crypto';
import type { IceConfiguration } from '@tele/contract/calls';
import { MINUTE_MS, SECOND_MS } from '@tele/contract/common';

export interface RelaySettings {
  /** `turn:` and `turns:` URLs. */
  urls: string[];
  /** coturn's `static-auth-secret`. */
  secret: string;
  /** `all` also allows direct connections between devices. */
  transportPolicy: IceConfiguration['iceTransportPolicy'];
}

/** coturn checks the expiry when it creates an allocation, so a longer call is not cut off. */
const CREDENTIAL_LIFETIME_MS = 10 * MINUTE_MS;

/** Credentials of the TURN REST API scheme, which coturn verifies with the shared secret alone. */
export function buildIceConfiguration(
  { urls, secret, transportPolicy }: RelaySettings,
  participantId: string,
  now: Date,
): IceConfiguration {
  const expirySeconds = Math.floor((now.getTime() + CREDENTIAL_LIFETIME_MS) / SECOND_MS);
  const username = `${expirySeconds}:${participantId}`;
  return {
    iceServers: [{ urls, username, credential: computeRelayPassword(secret, username) }],
    iceTransportPolicy: transportPolicy,
  };
}

export function computeRelayPassword(secret: string, username: string): string {
  return createHmac('sha1', secret).update(username).digest('base64');
}
