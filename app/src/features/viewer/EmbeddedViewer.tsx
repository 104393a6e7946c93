import {
  viewerProtocol,
  type KeyImage,
  type ViewerHostMessage,
  type ViewerPageMessage,
  type ViewerSettings,
} from '@tele/contract/viewer';
import { useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/language';
import { EmbeddedPage, type PageConnection } from '../../runtime/EmbeddedPage';
import { useSession } from '../../sync/hooks';
import { LoadingState } from '../../ui/EmptyState';
import { IncompleteSeriesBanner } from '../archive/IncompleteSeriesBanner';
import { useSeriesRecords } from '../archive/use-series-records';
import { Poster } from './Poster';
import type { Presentation } from './presentation';
import { useRelayFactory } from './relay-factory';
import { reportViewing } from './report-viewing';
import { viewerStrings } from './strings';

export interface EmbeddedViewerProps {
  presentation: Presentation;
  settings: ViewerSettings;
  onPin: (keyImage: Omit<KeyImage, 'id'>) => void;
  onClose: () => void;
  onConnect: () => void;
  onFailure: () => void;
}

/** Embeds pages/viewer, and keeps it in step with `presentation` and `settings`. */
export function EmbeddedViewer(props: EmbeddedViewerProps): ReactElement {
  const { presentation, settings, onPin, onClose, onConnect, onFailure } = props;
  const session = useSession();
  const strings = useStrings(viewerStrings);
  const relayFactory = useRelayFactory();
  const isShown = presentation.phase === 'shown';
  // An effect would start the download only after the frame has been created, 10 to 30 ms later.
  const [relay] = useState(() => relayFactory.takeRelay(presentation));
  useLayoutEffect(() => relayFactory.registerPage(), [relayFactory]);
  const [page, setPage] = useState<PageConnection<ViewerHostMessage>>();
  const [viewedId, setViewedId] = useState<string>();
  const [firstId] = useState(presentation.attachmentId);
  const viewedSeries = useSeriesRecords().find(({ id }) => id === (viewedId ?? firstId));
  const isAwaitingFirstSlice = viewedId === undefined && presentation.attachmentId === firstId;

  const sendSettings = useEffectEvent(() => page?.postMessage({ type: 'configure', settings }));
  const settingsJson = JSON.stringify(settings);
  useLayoutEffect(() => sendSettings(), [page, settingsJson]);
  useLayoutEffect(() => page?.postMessage(buildPhaseMessage(presentation)), [page, presentation]);

  function connectPage(connection: PageConnection<ViewerHostMessage>): void {
    setPage(connection);
    onConnect();
  }

  function receiveMessage(message: ViewerPageMessage): void {
    switch (message.type) {
      case 'requestOpening':
        if (page) void relay.answerRequest(message, page);
        return;
      case 'viewed':
        setViewedId(message.attachmentId);
        return reportViewing(session, message.attachmentId);
      case 'pin':
        return onPin(message.keyImage);
      case 'close':
        return onClose();
      case 'failure':
        return onFailure();
    }
  }

  return (
    <>
      {isShown && viewedSeries && <IncompleteSeriesBanner series={viewedSeries} />}
      <EmbeddedPage
        protocol={viewerProtocol}
        title={strings.title}
        isHidden={!isShown}
        onConnect={connectPage}
        onMessage={receiveMessage}
        onFailure={onFailure}
      />
      {isShown && !page && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingState />
        </View>
      )}
      {isShown && isAwaitingFirstSlice && <Poster pendingUrl={relay.posterUrl} />}
    </>
  );
}

function buildPhaseMessage({ phase, attachmentId, keyImage }: Presentation): ViewerHostMessage {
  if (phase === 'shown') return { type: 'show', attachmentId, keyImage };
  return phase === 'prepared' ? { type: 'prepare', attachmentId } : { type: 'hide' };
}
