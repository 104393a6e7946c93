import type { DermDetails } from '@tele/contract/requests';
import { formatLesionDuration } from '@tele/contract/vocabulary';
import type { ReactElement } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useLanguage, useStrings } from '../../../i18n/language';
import { Detail, DetailGrid } from '../../../ui/Section';
import { dermStrings } from './strings';

export function DermSummary({ derm }: { derm: DermDetails }): ReactElement {
  const strings = useStrings(dermStrings);
  const { yes, no } = useStrings(commonStrings);
  const language = useLanguage();
  return (
    <DetailGrid>
      <Detail label={strings.site} value={derm.site} />
      <Detail label={strings.duration} value={formatLesionDuration(derm.durationDays, language)} />
      <Detail label={strings.evolving} value={derm.evolving ? yes : no} />
    </DetailGrid>
  );
}
