import type { SeriesRecord } from '@tele/contract/archive';
import { sumBy } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/language';
import { Banner } from '../../ui/Banner';
import { archiveStrings } from './strings';

/** Renders nothing when every image of `series` can be shown. */
export function IncompleteSeriesBanner({ series }: { series: SeriesRecord }): ReactNode {
  const strings = useStrings(archiveStrings);
  const imageRefusals = series.refusals.filter(({ code }) => code !== 'notImage');
  const instanceCount = sumBy(imageRefusals, (refusal) => refusal.instanceCount);
  return instanceCount > 0 && <Banner tone="warning" message={strings.incomplete(instanceCount)} />;
}
