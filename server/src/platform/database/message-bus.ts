import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setImmediate as waitForNextTurn, setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger';
import type { Database } from './connection';
import { prepareQuery } from './prepared-query';

/** Best-effort messages to every server process, in order. A receiver must tolerate a lost one. */
export interface MessageBus {
  /** NOTIFY limits `payload` to just under 8,000 bytes. */
  publish(topic: string, payload: string): void;
  /** Reaches only the listeners of this process. */
  publishLocally(topic: string, payload: string): void;
  /** Returns a function that unsubscribes. */
  subscribe(topic: string, listener: (payload: string) => void): () => void;
  close(): Promise<void>;
}

interface BusMessage {
  senderId: string;
  /** PostgreSQL drops a notification that equals another of the same transaction. */
  serial: number;
  topic: string;
  payload: string;
}

const CHANNEL = 'message_bus';
const RECONNECT_DELAY_MS = 1000;
/** Under load, other processes hear up to this much later. Local listeners are called at once. */
const BATCH_INTERVAL_MS = 25;
const MAX_NOTIFICATION_BYTES = 7999;

const sendNotifications = prepareQuery(
  (_db, { notifications }: { notifications: string[] }) =>
    sql`select pg_notify(${CHANNEL}, payload) from unnest(${notifications}::text[]) as payload`,
);

export async function connectMessageBus(
  db: Database,
  databaseUrl: string,
  logger: Logger,
): Promise<MessageBus> {
  const senderId = randomUUID();
  const emitter = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;
  let serial = 0;
  const pendingNotifications: string[] = [];
  let currentFlush: Promise<void> | undefined;

  function logFailure(err: unknown): void {
    logger.warn({ err }, 'message bus operation failed');
  }

  /** One statement at a time carries all that is pending, so load does not multiply commits. */
  async function flushNotifications(): Promise<void> {
    await waitForNextTurn();
    while (pendingNotifications.length > 0) {
      const notifications = pendingNotifications.splice(0);
      await sendNotifications(db, { notifications }).catch(logFailure);
      await sleep(BATCH_INTERVAL_MS);
    }
    currentFlush = undefined;
  }

  async function startListening(): Promise<void> {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('error', logFailure);
    client.on('notification', ({ payload = '' }) => {
      const message = JSON.parse(payload) as BusMessage;
      if (message.senderId !== senderId) emitter.emit(message.topic, message.payload);
    });
    client.once('end', () => {
      if (isClosed) return;
      reconnectTimer = setTimeout(
        () => void startListening().catch(logFailure),
        RECONNECT_DELAY_MS,
      );
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  await startListening();
  return {
    publish(topic, payload) {
      emitter.emit(topic, payload);
      const message: BusMessage = { senderId, serial: serial++, topic, payload };
      const notification = JSON.stringify(message);
      if (Buffer.byteLength(notification) > MAX_NOTIFICATION_BYTES) {
        logger.warn({ topic }, 'message bus payload exceeds the NOTIFY limit');
        return;
      }
      pendingNotifications.push(notification);
      currentFlush ??= flushNotifications();
    },
    publishLocally(topic, payload) {
      emitter.emit(topic, payload);
    },
    subscribe(topic, listener) {
      emitter.on(topic, listener);
      return () => emitter.off(topic, listener);
    },
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await currentFlush;
      await client.end();
    },
  };
}
