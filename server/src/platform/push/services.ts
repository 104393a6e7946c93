import type { PushToken } from '@tele/contract/notifications';

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
  /** Selects the sound and how far the push interrupts. It is also the Android channel's id. */
  channel: 'urgent' | 'call' | 'routine';
  /** On the phone, a push replaces an earlier one with the same id. At most 64 bytes. */
  collapseId: string;
  expiresAt: Date;
  /** 1 on the first attempt. */
  attemptCount: number;
}

/** `reason` is the service's error code, which is safe to log. */
export type PushResult =
  | { outcome: 'accepted' }
  | { outcome: 'invalidToken' | 'refused'; reason: string }
  | { outcome: 'retry'; reason: string; delayMs: number };

export interface PushSender {
  /** Never rejects: a failure is a result that follows the service's retry rules. */
  sendPush(message: PushMessage): Promise<PushResult>;
}

export interface PushServices {
  /** A service is absent when the operator has not configured it. */
  pushSenders?: Partial<Record<PushToken['service'], PushSender>>;
}
