import { SECOND_MS } from '@tele/contract/common';
import { feedRoutes, type FeedSubscription, type FeedUpdate } from '@tele/contract/feed';
import { systemRoutes } from '@tele/contract/system';
import { createActor, type Actor } from 'xstate';
import type { CoreDevice } from '../device/device';
import type { AuthenticatedClient } from './authenticated-client';
import {
  connectionMachine,
  type ConnectionPorts,
  type ConnectionStatus,
} from './connection-machine';
import type { Feed } from './feed';

export class Connection {
  private readonly actor: Actor<typeof connectionMachine>;
  private pendingProbe: Promise<boolean> | undefined;
  private unsubscribeFromNetwork: (() => void) | undefined;

  constructor(
    private readonly device: CoreDevice,
    private readonly api: AuthenticatedClient,
    private readonly feed: Feed,
  ) {
    const ports: ConnectionPorts = {
      catchUp: (signal) => feed.catchUp(signal),
      openSocket: (listeners) => this.openFeedSocket(listeners),
    };
    this.actor = createActor(connectionMachine, { input: ports, clock: device.clock });
  }

  start(): void {
    this.actor.start();
    this.unsubscribeFromNetwork = this.device.network.subscribeToChanges(() => this.reconnect());
  }

  stop(): void {
    this.unsubscribeFromNetwork?.();
    this.actor.stop();
  }

  getStatus(): ConnectionStatus {
    return this.actor.getSnapshot().context.status;
  }

  /** Calls `listener` on each change of status. Returns a function that unsubscribes. */
  subscribe(listener: (status: ConnectionStatus) => void): () => void {
    let previousStatus = this.getStatus();
    const subscription = this.actor.subscribe(({ context: { status } }) => {
      if (status === previousStatus) return;
      previousStatus = status;
      listener(status);
    });
    return () => subscription.unsubscribe();
  }

  reconnect(): void {
    if (this.actor.getSnapshot().status === 'active') this.actor.send({ type: 'reconnect' });
  }

  /** Concurrent calls share one probe. */
  checkReachability(): Promise<boolean> {
    this.pendingProbe ??= this.probeServer().finally(() => {
      this.pendingProbe = undefined;
    });
    return this.pendingProbe;
  }

  /** Asks our own server, and corrects the status when it does not answer. */
  private async probeServer(): Promise<boolean> {
    try {
      await this.api.callRoute(systemRoutes.getHealth, {}, { timeout: 5 * SECOND_MS });
      return true;
    } catch {
      if (this.getStatus() === 'online') this.reconnect();
      return false;
    }
  }

  private openFeedSocket(listeners: { onUpdate(): void; onClose(): void }): () => void {
    const { network } = this.device;
    const url = network.serverUrl.replace(/^http/, 'ws') + feedRoutes.openFeedSocket.path;
    let isClosed = false;
    const socket = network.openSocket(url, {
      onOpen: () => {
        const subscription: FeedSubscription = {
          accessToken: this.api.getAccessToken(),
          cursor: this.feed.getCursor(),
          documentsVersion: this.feed.getDocumentsVersion(),
        };
        socket.send(JSON.stringify(subscription));
      },
      onMessage: (data) => {
        if (isClosed) return;
        listeners.onUpdate();
        const update = JSON.parse(data) as FeedUpdate;
        // Reporting the socket as closed makes the connection catch up over HTTP.
        this.feed.applyUpdate(update).then(
          () => this.feed.needsCatchUp(update) && listeners.onClose(),
          () => listeners.onClose(),
        );
      },
      onClose: () => listeners.onClose(),
    });
    return () => {
      isClosed = true;
      socket.close();
    };
  }
}
