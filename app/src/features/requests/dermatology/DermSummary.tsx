import type { DermDetails } from '@tele/contract/requests';
import type { ReactElement } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { Detail, DetailGrid } from '../../../ui/Section';
import { splitDuration } from './derm-form';
import { dermStrings } from './strings';

export function DermSummary({ derm }: { derm: DermDetails }): ReactElement {
  const strings = useStrings(dermStrings);
  const { yes, no } = useStrings(commonStrings);
  const { count, unit } = splitDuration(derm.durationDays);
  const unitNames = count === 1 ? strings.singularUnits : strings.pluralUnits;
  return (
    <DetailGrid>
      <Detail label={strings.site} value={derm.site} />
      <Detail label={strings.duration} value={`${count} ${unitNames[unit]}`} />
      <Detail label={strings.evolving} value={derm.evolving ? yes : no} />
    </DetailGrid>
  );
}
