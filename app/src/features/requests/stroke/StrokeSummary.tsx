import type { StrokeDetails } from '@tele/contract/requests';
import type { ReactElement } from 'react';
import { useDateFormats } from '../../../i18n/dates';
import { useStrings } from '../../../i18n/language';
import { Detail, DetailGrid } from '../../../ui/Section';
import { strokeStrings } from './strings';

export function StrokeSummary({ stroke }: { stroke: StrokeDetails }): ReactElement {
  const strings = useStrings(strokeStrings);
  const { formatDateTime } = useDateFormats();
  return (
    <DetailGrid>
      <Detail label={strings.onsetKinds[stroke.onsetKind]} value={formatDateTime(stroke.onsetAt)} />
      <Detail label={strings.nihss} value={String(stroke.nihss)} />
      <Detail
        label={strings.anticoagulant}
        value={strings.anticoagulantStatuses[stroke.anticoagulant]}
      />
    </DetailGrid>
  );
}
