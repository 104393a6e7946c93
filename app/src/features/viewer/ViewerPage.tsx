import {
  viewerProtocol,
  type KeyImage,
  type ViewerHostMessage,
  type ViewerPageMessage,
  type ViewerSettings,
} from '@tele/contract/viewer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/language';
import { EmbeddedPage, type PageConnection } from '../../runtime/EmbeddedPage';
import { useConnectionStatus, useRow, useSession } from '../../sync/hooks';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import { IncompleteSeriesBanner } from '../archive/IncompleteSeriesBanner';
import { seriesTable } from '../archive/tables';
import { OpeningRelay } from './opening-relay';
import type { Presentation } from './presentation';
import { reportViewing } from './report-viewing';
import { viewerStrings } from './strings';

interface Props {
  presentation: Presentation;
  settings: ViewerSettings;
  onPin: (keyImage: Omit<KeyImage, 'id'>) => void;
  onClose: () => void;
  onFailure: () => void;
}

/** Embeds pages/viewer, and keeps it in step with `presentation` and `settings`. */
export function ViewerPage(props: Props): ReactElement {
  const { presentation, settings, onPin, onClose, onFailure } = props;
  const session = useSession();
  const strings = useStrings(viewerStrings);
  const [relay] = useState(() => new OpeningRelay(session.api));
  const [page, setPage] = useState<PageConnection<ViewerHostMessage>>();
  const [viewedId, setViewedId] = useState(presentation.attachmentId);
  const viewedSeries = useRow(seriesTable, viewedId);
  const isShown = presentation.phase === 'shown';
  const isOffline = useConnectionStatus() === 'offline';
  const isWaitingForNetwork = isOffline && !page;

  const prefetchOpening = useEffectEvent(() =>
    relay.prefetchOpening({
      attachmentId: presentation.attachmentId,
      position: presentation.keyImage,
    }),
  );
  useLayoutEffect(() => {
    if (!isWaitingForNetwork) prefetchOpening();
  }, [isWaitingForNetwork]);

  const sendSettings = useEffectEvent(() => page?.postMessage({ type: 'configure', settings }));
  const settingsJson = JSON.stringify(settings);
  useLayoutEffect(() => sendSettings(), [page, settingsJson]);
  useLayoutEffect(() => page?.postMessage(buildPhaseMessage(presentation)), [page, presentation]);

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

  if (isWaitingForNetwork) {
    return <EmptyState icon={WifiOff} title={strings.offline} description={strings.offlineHint} />;
  }
  return (
    <>
      {isShown && viewedSeries && <IncompleteSeriesBanner series={viewedSeries} />}
      <EmbeddedPage
        protocol={viewerProtocol}
        title={strings.title}
        isHidden={!isShown}
        onConnect={setPage}
        onMessage={receiveMessage}
        onFailure={onFailure}
      />
      {isShown && !page && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingState />
        </View>
      )}
    </>
  );
}

function buildPhaseMessage({ phase, attachmentId, keyImage }: Presentation): ViewerHostMessage {
  if (phase === 'shown') return { type: 'show', attachmentId, keyImage };
  return phase === 'prepared' ? { type: 'prepare', attachmentId } : { type: 'hide' };
}
