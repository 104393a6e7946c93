import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { Screen } from '../../../ui/Screen';
import { useProfile } from '../../profile/use-profile';
import { EnrolledState } from './EnrolledState';
import { Enrolment } from './Enrolment';
import { authenticatorStrings } from './strings';

export function AuthenticatorScreen(): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(authenticatorStrings);
  const { mfaEnabled } = useProfile();
  return (
    <Screen title={strings.title} onBack={() => navigation.goBack()}>
      {mfaEnabled ? <EnrolledState /> : <Enrolment />}
    </Screen>
  );
}
