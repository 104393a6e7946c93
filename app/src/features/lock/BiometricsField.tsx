import type { ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { ChoiceField, type ChoiceFieldProps } from '../../ui/ChoiceField';
import { useIsBiometricsAvailable } from './pin-hooks';
import { lockStrings } from './strings';

export function BiometricsField(
  props: Pick<ChoiceFieldProps<boolean>, 'value' | 'onChange' | 'error'>,
): ReactNode {
  const strings = useStrings(lockStrings);
  const common = useStrings(commonStrings);
  if (!useIsBiometricsAvailable()) return null;
  return (
    <ChoiceField
      {...props}
      label={strings.useBiometrics}
      hint={strings.biometricsHint}
      choices={[
        { value: true, label: common.yes },
        { value: false, label: common.no },
      ]}
    />
  );
}
