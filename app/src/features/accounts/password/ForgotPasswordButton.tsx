import { accountRoutes } from '@tele/contract/accounts';
import { useState, type ReactElement } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import type { SlotProps } from '../../../runtime/feature';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { useAuth } from '../../auth/context';
import { authStrings } from '../../auth/strings';
import { useAccountForm } from '../use-account-form';
import { passwordStrings } from './strings';

export function ForgotPasswordButton({ identifier }: SlotProps['signInAction']): ReactElement {
  const strings = useStrings(passwordStrings);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={strings.forgot} variant="plain" onPress={() => setIsOpen(true)} />
      {isOpen && <ResetDialog identifier={identifier} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

function ResetDialog({
  identifier,
  onDismiss,
}: {
  identifier: string;
  onDismiss: () => void;
}): ReactElement {
  const { publicApi } = useAuth();
  const strings = useStrings(passwordStrings);
  const auth = useStrings(authStrings);
  const common = useStrings(commonStrings);
  const [isSent, setIsSent] = useState(false);
  const form = useAccountForm(accountRoutes.requestPasswordReset, { identifier }, async (input) => {
    await publicApi.callRoute(accountRoutes.requestPasswordReset, input);
    setIsSent(true);
  });

  if (isSent) {
    return (
      <Dialog title={strings.forgot} dismissLabel={common.done} onDismiss={onDismiss}>
        <Banner tone="success" message={strings.linkSent} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={strings.forgot}
      onDismiss={onDismiss}
      actions={
        <Button
          label={strings.sendLink}
          isFlexible
          isPending={form.isPending}
          onPress={form.submit}
        />
      }
    >
      <Text>{strings.forgotHelp}</Text>
      <TextField
        label={auth.identifier}
        {...form.getFieldProps('identifier')}
        autoCapitalize="none"
        autoComplete="username"
      />
      <Banner tone="danger" message={form.formError} />
    </Dialog>
  );
}
