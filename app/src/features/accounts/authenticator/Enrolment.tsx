import { accountRoutes, type AuthenticatorEnrolment } from '@tele/contract/accounts';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { useDevice } from '../../../device/context';
import { useStrings } from '../../../i18n/language';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Detail, Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { CodeField } from '../../auth/CodeField';
import { PasswordField } from '../../auth/PasswordField';
import { authStrings } from '../../auth/strings';
import { useAccountForm } from '../use-account-form';
import { QrCode } from './QrCode';
import { authenticatorStrings } from './strings';

export function Enrolment(): ReactElement {
  const { api } = useSession();
  const strings = useStrings(authenticatorStrings);
  const auth = useStrings(authStrings);
  const [enrolment, setEnrolment] = useState<AuthenticatorEnrolment>();
  const route = accountRoutes.startAuthenticatorEnrolment;
  const form = useAccountForm(route, { password: '' }, async (input) => {
    setEnrolment(await api.callRoute(route, input));
  });

  if (enrolment) {
    return (
      <>
        <SecretSection {...enrolment} />
        <ConfirmationSection />
      </>
    );
  }
  return (
    <Section>
      <Text>{strings.introduction}</Text>
      <PasswordField label={auth.password} {...form.getFieldProps('password')} />
      <Banner tone="danger" message={form.formError} />
      <Button label={auth.continue} isPending={form.isPending} onPress={form.submit} />
    </Section>
  );
}

function SecretSection({ secret, uri }: AuthenticatorEnrolment): ReactElement {
  const { kind } = useDevice().description;
  const strings = useStrings(authenticatorStrings);
  const opening = useAsyncAction(() => Linking.openURL(uri));
  return (
    <Section title={strings.scanTitle}>
      {kind === 'phone' && (
        <Button label={strings.openApp} variant="secondary" onPress={opening.run} />
      )}
      {opening.error !== undefined && <Banner tone="warning" message={strings.noApp} />}
      <QrCode text={uri} label={strings.qrCode} />
      <Detail label={strings.setupKey} value={secret.match(/.{1,4}/g)?.join(' ')} />
    </Section>
  );
}

function ConfirmationSection(): ReactElement {
  const { api, feed } = useSession();
  const strings = useStrings(authenticatorStrings);
  const route = accountRoutes.confirmAuthenticatorEnrolment;
  const form = useAccountForm(route, { code: '' }, async (input) => {
    await api.callRoute(route, input);
    await feed.catchUp();
  });
  return (
    <Section title={strings.confirmTitle}>
      <CodeField {...form.getFieldProps('code')} />
      <Banner tone="danger" message={form.formError} />
      <Button label={strings.turnOn} isPending={form.isPending} onPress={form.submit} />
    </Section>
  );
}
