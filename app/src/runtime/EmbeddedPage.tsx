import { SECOND_MS } from '@tele/contract/common';
import { PAGE_READY_SIGNAL, type PageProtocol } from '@tele/contract/pages';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useDevice } from '../device/context';
import type { PageFrameHandle } from '../device/embedded-pages';

const LOAD_TIMEOUT_MS = 15 * SECOND_MS;

export interface PageConnection<HostMessage> {
  postMessage(message: HostMessage): void;
}

interface Props<HostMessage, PageMessage> {
  protocol: PageProtocol<HostMessage, PageMessage>;
  title: string;
  /** The parent keeps the page out of sight, so it must take no focus. */
  isHidden?: boolean;
  /** The page listens. Called again, with a new connection, if the page reloads. */
  onConnect: (connection: PageConnection<HostMessage>) => void;
  onMessage: (message: PageMessage) => void;
  /** The page did not load in time, or its process ended. Mount it again to retry. */
  onFailure: () => void;
}

/** Shows a page of our server, filling its parent, and validates the messages both ways. */
export function EmbeddedPage<HostMessage, PageMessage>(
  props: Props<HostMessage, PageMessage>,
): ReactElement {
  const { protocol, title, isHidden = false, onConnect, onMessage, onFailure } = props;
  const { embeddedPages, network } = useDevice();
  const frame = useRef<PageFrameHandle>(null);
  const isConnected = useRef(false);

  const failUnlessConnected = useEffectEvent(() => {
    if (!isConnected.current) onFailure();
  });
  useEffect(() => {
    const timer = setTimeout(() => failUnlessConnected(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  function postMessage(message: HostMessage): void {
    frame.current?.postMessage(JSON.stringify(protocol.hostMessageSchema.parse(message)));
  }

  function receiveMessage(data: string): void {
    if (data === PAGE_READY_SIGNAL) {
      isConnected.current = true;
      onConnect({ postMessage });
      return;
    }
    // The server's page can be newer than the installed app, so an unknown message is ignored.
    const result = protocol.pageMessageSchema.safeParse(JSON.parse(data));
    if (result.success) onMessage(result.data);
  }

  return (
    <embeddedPages.Frame
      ref={frame}
      url={`${network.serverUrl}/pages/${protocol.name}/`}
      title={title}
      hasMediaAccess={protocol.hasMediaAccess ?? false}
      isHidden={isHidden}
      onMessage={receiveMessage}
      onFailure={onFailure}
    />
  );
}
