import { SECOND_MS } from '@tele/contract/common';
import { clamp } from 'es-toolkit/math';
import type { Clock } from '../device/clock';
import type { LocalStore } from './local-store';
import { defineLocalTable, putRow, SINGLE_ROW_ID, type RowChange } from './tables';

interface ServerContact {
  serverTime: string;
  /** Server time minus device time. */
  clockOffsetMs: number;
  uptimeMs?: number;
}

export const serverContactTable = defineLocalTable<ServerContact>('serverContact');

/** Smaller changes of the offset are network jitter. */
const CLOCK_OFFSET_TOLERANCE_MS = 2 * SECOND_MS;
const ISO_MINUTE_LENGTH = 'YYYY-MM-DDTHH:MM'.length;

/** Estimates the server's time from the last contact. */
export class ServerClock {
  constructor(
    private readonly store: LocalStore,
    private readonly clock: Clock,
  ) {}

  getEstimateMs(): number {
    return Math.max(this.clock.now() + this.getClockOffsetMs(), this.getLowerBoundMs());
  }

  /** Exact on a phone that has not restarted since the contact, however its clock was set. */
  getLowerBoundMs(): number {
    const contact = this.getContact();
    return contact ? Date.parse(contact.serverTime) + this.getMinimumElapsedMs(contact) : 0;
  }

  /**
   * The server read its clock between `requestedAtMs` and now, which can be hours apart when the
   * app was suspended. The offset changes only as far as that interval proves it wrong.
   */
  measureContact(serverTime: string, requestedAtMs: number): ServerContact {
    const serverMs = Date.parse(serverTime);
    const minOffsetMs = serverMs - this.clock.now();
    return {
      serverTime,
      clockOffsetMs: clamp(this.getClockOffsetMs(), minOffsetMs, serverMs - requestedAtMs),
      uptimeMs: this.clock.getUptimeMs?.(),
    };
  }

  /** Heartbeats are frequent, so the contact is saved only when its minute or offset changes. */
  buildContactChanges(contact: ServerContact): RowChange[] {
    const stored = this.getContact();
    const isUnchanged =
      stored?.serverTime.startsWith(contact.serverTime.slice(0, ISO_MINUTE_LENGTH)) &&
      Math.abs(stored.clockOffsetMs - contact.clockOffsetMs) < CLOCK_OFFSET_TOLERANCE_MS;
    return isUnchanged ? [] : [putRow(serverContactTable, SINGLE_ROW_ID, contact)];
  }

  private getContact(): ServerContact | undefined {
    return this.store.getRow(serverContactTable, SINGLE_ROW_ID);
  }

  private getClockOffsetMs(): number {
    return this.getContact()?.clockOffsetMs ?? 0;
  }

  private getMinimumElapsedMs({ uptimeMs: contactUptimeMs }: ServerContact): number {
    const uptimeMs = this.clock.getUptimeMs?.();
    if (uptimeMs === undefined || contactUptimeMs === undefined) return 0;
    const hasRestarted = uptimeMs < contactUptimeMs;
    return hasRestarted ? uptimeMs : uptimeMs - contactUptimeMs;
  }
}
