import type { CrashReportSettings } from '@tele/contract/operations';
import type { Clock } from './clock';
import type { Database, DatabaseSettings } from './database/connection';
import type { MessageBus } from './database/message-bus';
import type { FeedBatch } from './feed/feed-batch';
import type { ConcurrencyLimits } from './http/concurrency-limits';
import type { HttpSettings } from './http/settings';
import type { Logger } from './logger';
import type { Mailer } from './mail/mailer';
import type { PushServices } from './push/services';
import type { AccessTokens } from './sessions/access-tokens';
import type { SmsServices } from './sms/sms-sender';
import type { StorageServices } from './storage/services';
import type { WorkQueue } from './work-queue';

/** The settings and outside services that any feature may use. The entry point supplies them. */
export interface PlatformServices extends StorageServices, PushServices, SmsServices {
  database: DatabaseSettings;
  /** The origin at which users reach the server, without a trailing slash. */
  publicUrl: string;
  /** The root of the signing and credential-encryption keys; see `deriveKey`. */
  serverSecret: string;
  /** The browser build. Without it the server has only the API. */
  webDirectory?: string;
  httpSettings: HttpSettings;
  /** Where browsers report crashes. Without it they report nothing. */
  crashReports?: CrashReportSettings;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
}

export interface ServerContext extends PlatformServices {
  db: Database;
  bus: MessageBus;
  accessTokens: AccessTokens;
  concurrencyLimits: ConcurrencyLimits;
  queueCommand: WorkQueue;
  eventHandlers: DomainEventHandlers[];
}

/** One transaction: a change with its audit rows, feed rows and jobs. */
export interface UnitOfWork {
  context: ServerContext;
  db: Database;
  now: Date;
  feed: FeedBatch;
  /** This process's job runner is notified once of each of these types, after commit. */
  dueJobTypes: Set<string>;
  runAfterCommit(callback: () => void): void;
}

/** A transaction performed for a user. */
export interface UserWork extends UnitOfWork {
  user: { id: string; establishmentId: string };
  /** The device's clock when the user acted, which can be long before `now`. */
  deviceAt: Date | null;
  /** Set when the device's clock changed offline: the input's times may be early by this much. */
  clockErrorMs?: number;
}

/** Payloads by event name. A feature declares the events that it emits in its `events.ts`. */
export interface DomainEvents {}

/** Handlers run inside the emitter's transaction, so one that throws rolls the change back. */
export type DomainEventHandlers = {
  [Name in keyof DomainEvents]?: (work: UserWork, event: DomainEvents[Name]) => Promise<void>;
};
