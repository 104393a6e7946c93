import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger';
import type { Database } from './connection';

/** Best-effort messages to every server process. A receiver must tolerate a lost one. */
export interface MessageBus {
  /** NOTIFY limits `payload` to just under 8,000 bytes. */
  publish(topic: string, payload: string): void;
  /** Returns a function that unsubscribes. */
  subscribe(topic: string, listener: (payload: string) => void): () => void;
  close(): Promise<void>;
}

interface BusMessage {
  senderId: string;
  topic: string;
  payload: string;
}

const CHANNEL = 'message_bus';
const RECONNECT_DELAY_MS = 1000;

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

  function logFailure(err: unknown): void {
    logger.warn({ err }, 'message bus operation failed');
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
      const message: BusMessage = { senderId, topic, payload };
      sql`select pg_notify(${CHANNEL}, ${JSON.stringify(message)})`.execute(db).catch(logFailure);
    },
    subscribe(topic, listener) {
      emitter.on(topic, listener);
      return () => emitter.off(topic, listener);
    },
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
