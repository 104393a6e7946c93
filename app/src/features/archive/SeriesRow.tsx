import { archiveRoutes } from '@tele/contract/archive';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStrings } from '../../i18n/language';
import type { SlotProps } from '../../runtime/feature';
import { useAppNavigation } from '../../runtime/navigation';
import { useOutboxEntries } from '../../sync/hooks';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { shortcuts } from '../../ui/shortcuts';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { attachmentStrings } from '../attachments/strings';
import { DeliveryStatus } from '../outbox/DeliveryStatus';
import { useRelayFactory } from '../viewer/relay-factory';
import { SeriesStatus, UncachedSeriesStatus } from './SeriesStatus';
import { archiveStrings } from './strings';
import { useLabelFormatter } from './use-label-formatter';
import { useSeriesRecords } from './use-series-records';

export function SeriesRow({
  attachment,
  requestId,
  onRemove,
}: SlotProps['seriesRow']): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const relayFactory = useRelayFactory();
  const strings = { ...useStrings(attachmentStrings), ...useStrings(archiveStrings) };
  const formatLabel = useLabelFormatter();
  const series = useSeriesRecords().find(({ id }) => id === attachment.id);
  const entry = useOutboxEntries(archiveRoutes.importSeries).find(
    ({ input }) => input.attachment.id === attachment.id,
  );
  const label = series ?? entry?.input.label;
  const title = label?.description || strings.series;
  const isReady = series?.state === 'ready';

  const summary = (
    <>
      <Icon icon={Layers} color={isReady ? 'accent' : 'muted'} size="lg" />
      <Column gap="xxs" isFlexible>
        <Text variant="strong" color={isReady ? 'accent' : 'text'}>
          {title}
        </Text>
        {label && (
          <Text variant="caption" color="muted">
            {formatLabel(label, isReady ? strings.imageCount(series.frameCount) : '')}
          </Text>
        )}
      </Column>
    </>
  );
  async function openViewer(): Promise<void> {
    await relayFactory.startDownload(attachment.id);
    navigation.navigate('Viewer', { attachmentId: attachment.id });
  }

  return (
    <Column gap="sm">
      <Row>
        {isReady ? (
          <Pressable
            role="button"
            aria-keyshortcuts={shortcuts.openImages}
            onPress={() => void openViewer()}
            style={({ pressed }) => [styles.summary, styles.button, pressed && styles.pressed]}
          >
            {summary}
            <Icon icon={ChevronRight} color="accent" />
          </Pressable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        {onRemove && <IconButton label={strings.removeNamed(title)} icon={X} onPress={onRemove} />}
      </Row>
      {series && <SeriesStatus series={series} attachment={attachment} requestId={requestId} />}
      {!series && entry && <DeliveryStatus entry={entry} />}
      {!series && !entry && <UncachedSeriesStatus attachmentId={attachment.id} />}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  pressed: { backgroundColor: colors.pressed },
}));
