import { SECOND_MS } from '@tele/contract/common';
import { clamp } from 'es-toolkit/math';
import type { Clock } from '../device/clock';
import type { LocalStore } from './local-store';
import { defineLocalTable, putRow, SINGLE_ROW_ID, type RowChange } from './tables';

/** One moment, as read on each clock. */
export interface Timestamp {
  /** The estimated server time. */
  createdAt: string;
  deviceAt: string;
  uptimeMs?: number;
}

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

  getEstimate(): Date {
    const offsetTimeMs = this.clock.now() + this.getClockOffsetMs();
    return new Date(Math.max(offsetTimeMs, this.getLowerBound().getTime()));
  }

  /** A time that the server has certainly reached. Use it for a deadline that erases work. */
  getLowerBound(): Date {
    const contact = this.getContact();
    if (!contact) return new Date(0);
    const elapsedMs = this.measureUptimeSince(contact.uptimeMs) ?? 0;
    return new Date(Date.parse(contact.serverTime) + elapsedMs);
  }

  createTimestamp(): Timestamp {
    return {
      createdAt: this.getEstimate().toISOString(),
      deviceAt: new Date(this.clock.now()).toISOString(),
      uptimeMs: this.clock.getUptimeMs?.(),
    };
  }

  /** What the server's time would now be if `createdAt` was right. */
  extrapolateTimestamp({ createdAt, deviceAt, uptimeMs }: Timestamp): Date {
    // A phone corrects its clock as the network returns, which would cancel out the error.
    const elapsedMs = this.measureUptimeSince(uptimeMs) ?? this.clock.now() - Date.parse(deviceAt);
    return new Date(Date.parse(createdAt) + elapsedMs);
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

  /** The elapsed time, or less if the phone has restarted. Undefined in a browser. */
  private measureUptimeSince(startUptimeMs: number | undefined): number | undefined {
    const uptimeMs = this.clock.getUptimeMs?.();
    if (uptimeMs === undefined || startUptimeMs === undefined) return undefined;
    const hasRestarted = uptimeMs < startUptimeMs;
    return hasRestarted ? uptimeMs : uptimeMs - startUptimeMs;
  }
}
