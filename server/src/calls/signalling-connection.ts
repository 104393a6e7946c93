import type { WebSocket } from '@fastify/websocket';
import {
  signallingRequestSchema,
  type SignallingRequest,
  type SignallingUpdate,
} from '@tele/contract/calls';
import { SocketCloseCode } from '@tele/contract/feed';
import pLimit from 'p-limit';
import type { ServerContext } from '../platform/context';
import { parseSocketMessage, sendSocketMessage } from '../platform/http/socket-handler';
import { runTransaction } from '../platform/transaction';
import { lockCall } from './access';
import { leaveCall, type LeaveReason } from './end-call';
import { buildIceConfiguration, type RelaySettings } from './relay';
import {
  dequeueSignals,
  enqueueSignal,
  listPeers,
  readParticipantStatus,
  recordHeartbeat,
  subscribeToRoom,
} from './room';
import type { ParticipantRow } from './tables';

/** Serves the signalling socket of one participant. */
export class SignallingConnection {
  /** Signals must keep their order: an offer precedes its candidates. */
  private readonly runSerially = pLimit(1);
  private isUpdateQueued = false;

  constructor(
    private readonly context: ServerContext,
    private readonly relay: RelaySettings,
    private readonly socket: WebSocket,
    private readonly participant: ParticipantRow,
  ) {}

  start(): void {
    const { context, socket, participant } = this;
    const unsubscribe = subscribeToRoom(context.bus, participant.callId, () => this.queueUpdate());
    socket.once('close', unsubscribe);
    socket.on('message', (data: Buffer) => this.receiveMessage(data));
    this.queueUpdate();
  }

  private receiveMessage(data: Buffer): void {
    // Messages still arrive while a socket that was refused waits for its closing handshake.
    if (this.socket.readyState !== this.socket.OPEN) return;
    const request = parseSocketMessage(signallingRequestSchema, data);
    if (!request) return this.socket.close(SocketCloseCode.invalidMessage);
    this.queueTask(() => this.handleRequest(request));
  }

  private handleRequest(request: SignallingRequest): Promise<void> {
    switch (request.type) {
      case 'heartbeat':
        return recordHeartbeat(this.context, this.participant, request.media);
      case 'signal':
        return enqueueSignal(this.context, this.participant, request.recipientId, request.signal);
      case 'leave':
        return this.leaveRoom('hungUp');
    }
  }

  private leaveRoom(reason: LeaveReason): Promise<void> {
    return runTransaction(this.context, async (work) => {
      const call = await lockCall(work, this.participant.callId);
      await leaveCall(work, call, this.participant, reason);
    });
  }

  private queueUpdate(): void {
    if (this.isUpdateQueued) return;
    this.isUpdateQueued = true;
    this.queueTask(() => {
      this.isUpdateQueued = false;
      return this.sendUpdates();
    });
  }

  private async sendUpdates(): Promise<void> {
    const { context, participant } = this;
    const status = await readParticipantStatus(context, participant);
    if (status.socketId !== participant.socketId) return this.socket.close();
    if (status.leftAt) {
      this.sendUpdate({ type: 'ended', outcome: status.outcome ?? 'finished' });
      return this.socket.close();
    }
    if (!status.hasAccess) return this.leaveRoom('accessLost');

    // Signals are read before peers, so that the page knows the sender of each signal.
    const signals = await dequeueSignals(context, participant);
    const room = {
      participantId: participant.id,
      peers: await listPeers(context, participant),
      answeredAt: status.answeredAt?.toISOString() ?? null,
      iceConfiguration: buildIceConfiguration(this.relay, participant.id, context.clock.now()),
    };
    this.sendUpdate({ type: 'room', room });
    for (const { senderId, signal } of signals) {
      this.sendUpdate({ type: 'signal', senderId, signal });
    }
  }

  private sendUpdate(update: SignallingUpdate): void {
    sendSocketMessage(this.socket, update);
  }

  private queueTask(task: () => Promise<void>): void {
    this.runSerially(task).catch((err: unknown) => {
      this.context.logger.error({ err }, 'signalling failed');
      this.socket.terminate();
    });
  }
}
