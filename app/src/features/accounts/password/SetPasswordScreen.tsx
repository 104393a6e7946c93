import { accountRoutes } from '@tele/contract/accounts';
import { ApiError, type RouteOutput } from '@tele/contract/api';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { useAsyncAction } from '../../../runtime/use-async-action';
import type { ApiClient } from '../../../sync/api-client';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { LoadingState } from '../../../ui/EmptyState';
import { TextField } from '../../../ui/TextField';
import { AuthLayout } from '../../auth/AuthLayout';
import { authStrings } from '../../auth/strings';
import { useAccountForm } from '../use-account-form';
import { NewPasswordField } from './NewPasswordField';
import { passwordStrings } from './strings';

type PasswordLink = RouteOutput<typeof accountRoutes.checkPasswordLink>;

interface Props {
  api: ApiClient;
  token: string;
  onExit: () => void;
}

/** The target of an invitation or a reset link. It runs outside any session. */
export function SetPasswordScreen(props: Props): ReactElement {
  const { api, token, onExit } = props;
  const strings = useStrings(passwordStrings);
  const common = useStrings(commonStrings);
  const [link, setLink] = useState<PasswordLink>();
  const check = useAsyncAction(async () => {
    setLink(await api.callRoute(accountRoutes.checkPasswordLink, { token }));
  });
  const checkLink = useEffectEvent(check.run);
  useEffect(() => checkLink(), []);

  if (link) return <SetPasswordForm {...props} link={link} />;
  if (check.errorMessage === undefined) return <LoadingState />;
  if (check.error instanceof ApiError && check.error.code === 'linkExpired') {
    return (
      <AuthLayout title={strings.linkExpired} description={strings.linkExpiredHelp}>
        <Button label={strings.goToSignIn} onPress={onExit} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={strings.linkUnchecked} description={check.errorMessage}>
      <Button label={common.retry} onPress={check.run} />
    </AuthLayout>
  );
}

function SetPasswordForm({
  api,
  token,
  link,
  onExit,
}: Props & { link: PasswordLink }): ReactElement {
  const strings = useStrings(passwordStrings);
  const auth = useStrings(authStrings);
  const [isSaved, setIsSaved] = useState(false);
  const form = useAccountForm(
    accountRoutes.setPassword,
    { token, newPassword: '' },
    async (input) => {
      await api.callRoute(accountRoutes.setPassword, input);
      setIsSaved(true);
    },
  );

  if (isSaved) {
    return (
      <AuthLayout title={strings.saved} description={strings.savedHelp(link.identifier)}>
        <Button label={strings.goToSignIn} onPress={onExit} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title={strings.linkTitles[link.purpose]}
      description={strings.linkHelp[link.purpose]}
    >
      {/* A field and not a text, so that a password manager saves the identifier too. */}
      <TextField
        label={auth.identifier}
        value={link.identifier}
        onChangeText={() => {}}
        readOnly
        autoComplete="username"
      />
      <NewPasswordField {...form.getFieldProps('newPassword')} autoFocus />
      <Banner tone="danger" message={form.formError} />
      <Button label={strings.savePassword} isPending={form.isPending} onPress={form.submit} />
    </AuthLayout>
  );
}
