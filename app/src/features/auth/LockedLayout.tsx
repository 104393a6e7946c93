import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { AuthLayout } from './AuthLayout';
import { useAuth } from './context';
import { authStrings } from './strings';

/** The frame of a lock screen. `children` is the form that unlocks it. */
export function LockedLayout({
  description,
  children,
}: PropsWithChildren<{ description: string }>): ReactElement {
  const auth = useAuth();
  const strings = useStrings(authStrings);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <AuthLayout title={strings.locked} description={description}>
      {children}
      <Button
        label={strings.useOtherAccount}
        variant="plain"
        onPress={() => setIsConfirmingSignOut(true)}
      />
      {isConfirmingSignOut && (
        <ConfirmDialog
          title={strings.endSessionTitle}
          confirmLabel={strings.endSession}
          onConfirm={() => auth.signOut()}
          onDismiss={() => setIsConfirmingSignOut(false)}
        >
          <Text>{strings.endSessionHelp}</Text>
        </ConfirmDialog>
      )}
    </AuthLayout>
  );
}
