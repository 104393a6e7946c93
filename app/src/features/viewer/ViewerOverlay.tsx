import { isFinalStatus } from '@tele/contract/requests';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLanguage } from '../../i18n/language';
import { useAppNavigation } from '../../runtime/navigation';
import { useRow } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { createStylesHook } from '../../ui/theme';
import { radii, sizes } from '../../ui/tokens';
import { attachmentTable } from '../attachments/tables';
import { useCase } from '../requests/case/use-case';
import { usePinning } from './key-images/use-pinning';
import type { Presentation } from './presentation';
import { useViewableSeries } from './use-viewable-series';
import { ViewerHeader } from './ViewerHeader';
import { ViewerPage } from './ViewerPage';

export function ViewerOverlay({ presentation }: { presentation: Presentation }): ReactNode {
  const { requestId, attachmentId, phase } = presentation;
  const styles = useStyles();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const record = useCase(requestId ?? '')?.record;
  const attachment = useRow(attachmentTable, attachmentId);
  const patient = requestId ? record?.patient : attachment?.sourcePatient;
  const { pinKeyImage, notice } = usePinning(requestId ?? '');
  const seriesList = useViewableSeries().filter((series) =>
    requestId ? series.requestId === requestId : series.attachmentId === attachmentId,
  );
  if (!patient || seriesList.length === 0) return null;

  const isShown = phase === 'shown';
  const canPin = record !== undefined && !isFinalStatus(record.status);
  const closeViewer = (): void => {
    if (isShown) navigation.goBack();
  };
  return (
    <SafeAreaView aria-hidden={!isShown} style={[styles.overlay, !isShown && styles.hidden]}>
      {isShown && <ViewerHeader patient={patient} onBack={closeViewer} />}
      <View style={styles.content}>
        <ViewerPage
          presentation={presentation}
          settings={{ language, seriesList, canPin }}
          onPin={pinKeyImage}
          onClose={closeViewer}
        />
        <View style={styles.notice}>{isShown && notice && <Banner {...notice} />}</View>
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.media },
  // `display: none` would unmount the native WebView.
  hidden: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
  content: { flex: 1 },
  notice: {
    position: 'absolute',
    top: sizes.header,
    alignSelf: 'center',
    width: '90%',
    maxWidth: sizes.dialogWidth,
    overflow: 'hidden',
    borderRadius: radii.md,
    pointerEvents: 'none',
  },
}));
