import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { EmbeddedPages, PageFrameProps } from '../embedded-pages';

const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 };

function InlineFrame(props: PageFrameProps): ReactElement {
  const { ref, url, title, hasMediaAccess, isHidden, onMessage } = props;
  const frame = useRef<HTMLIFrameElement>(null);
  const { origin } = new URL(url);

  useImperativeHandle(ref, () => ({
    postMessage: (data) => frame.current?.contentWindow?.postMessage(data, origin),
  }));

  const receiveMessage = useEffectEvent((event: MessageEvent) => {
    const isFromFrame = event.source === frame.current?.contentWindow && event.origin === origin;
    if (isFromFrame && typeof event.data === 'string') onMessage(event.data);
  });
  useEffect(() => {
    const listener = (event: MessageEvent): void => receiveMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      ref={frame}
      src={url}
      title={title}
      inert={isHidden}
      allow={hasMediaAccess ? 'camera; microphone; autoplay' : "camera 'none'; microphone 'none'"}
      style={FRAME_STYLE}
    />
  );
}

export function createBrowserEmbeddedPages(): EmbeddedPages {
  return { Frame: InlineFrame };
}
