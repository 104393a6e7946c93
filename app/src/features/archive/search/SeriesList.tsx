import {
  archiveRoutes,
  MAX_SERIES_FRAME_COUNT,
  type ArchiveSeries,
  type ArchiveStudy,
} from '@tele/contract/archive';
import Ban from 'lucide-react-native/icons/ban';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useStrings } from '../../../i18n/language';
import { useRouteQuery } from '../../../sync/route-queries';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/Layout';
import { QueryState } from '../../../ui/QueryState';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { sizes, spacing } from '../../../ui/tokens';
import { useRequestAttachments } from '../../attachments/use-attachments';
import { archiveStrings } from '../strings';
import { useSeriesRecords } from '../use-series-records';
import type { SeriesChoice } from './attach-series';

/** Reports, selections, presentation states, documents, waveforms and radiotherapy objects. */
const NON_IMAGE_MODALITIES = ['SR', 'KO', 'PR', 'DOC', 'ECG', 'REG', 'RTPLAN', 'RTSTRUCT'];

export interface SeriesSelection {
  requestId: string;
  choices: SeriesChoice[];
  onToggle: (choice: SeriesChoice) => void;
}

export function SeriesList({
  study,
  requestId,
  choices,
  onToggle,
}: SeriesSelection & { study: ArchiveStudy }): ReactNode {
  const strings = useStrings(archiveStrings);
  const listing = useRouteQuery(archiveRoutes.listArchiveSeries, { studyUid: study.studyUid });
  const attachmentIds = useRequestAttachments(requestId).map(({ id }) => id);
  const attachedSeries = useSeriesRecords().filter(
    ({ id, state }) => attachmentIds.includes(id) && state !== 'failed',
  );
  if (!listing.isSuccess) return <QueryState query={listing} />;
  if (listing.data.series.length === 0) return <Text color="muted">{strings.noSeries}</Text>;
  return listing.data.series.map((series) => (
    <SeriesCheckbox
      key={series.seriesUid}
      series={series}
      isAttached={attachedSeries.some(({ seriesUid }) => seriesUid === series.seriesUid)}
      isChecked={choices.some(({ seriesUid }) => seriesUid === series.seriesUid)}
      onToggle={() => onToggle({ ...series, study })}
    />
  ));
}

interface CheckboxProps {
  series: ArchiveSeries;
  /** It can be attached again, since the archive may have received more of it. */
  isAttached: boolean;
  isChecked: boolean;
  onToggle: () => void;
}

function SeriesCheckbox({ series, isAttached, isChecked, onToggle }: CheckboxProps): ReactElement {
  const styles = useStyles();
  const strings = useStrings(archiveStrings);
  const hasImages = !NON_IMAGE_MODALITIES.includes(series.modality);
  const isOverLimit = series.frameCount > MAX_SERIES_FRAME_COUNT;
  const isDisabled = !hasImages || isOverLimit;
  const checkIcon = isChecked ? SquareCheck : Square;
  const details = [
    series.modality,
    hasImages ? strings.imageCount(series.frameCount) : strings.notImages,
    isOverLimit && strings.overLimit,
    isAttached && strings.alreadyAttached,
  ];
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onToggle}
      style={({ pressed }) => [styles.checkbox, pressed && styles.pressed]}
    >
      <Icon icon={isDisabled ? Ban : checkIcon} color={isDisabled ? 'muted' : 'accent'} size="lg" />
      <Column gap="xxs" isFlexible>
        <Text>{series.description || strings.untitled}</Text>
        <Text variant="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  pressed: { backgroundColor: colors.pressed },
}));
