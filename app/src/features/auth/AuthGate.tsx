import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { Slot } from '../../runtime/Slot';
import { useHasDelayElapsed } from '../../runtime/use-has-delay-elapsed';
import { SessionProvider } from '../../sync/hooks';
import { Button } from '../../ui/Button';
import { EmptyState, LoadingState } from '../../ui/EmptyState';
import type { AuthController } from './auth-controller';
import { AuthProvider, useAuth } from './context';
import { LockedLayout } from './LockedLayout';
import { PasswordUnlockForm } from './PasswordUnlockForm';
import { SignInScreen } from './SignInScreen';
import { authStrings } from './strings';

/** A session usually opens sooner, and a spinner would then flash and delay it. */
const SPINNER_DELAY_MS = 500;

/** Renders `children` only inside an open session. */
export function AuthGate({
  auth,
  children,
}: PropsWithChildren<{ auth: AuthController }>): ReactElement {
  return (
    <AuthProvider value={auth}>
      <AuthStateSwitch>{children}</AuthStateSwitch>
    </AuthProvider>
  );
}

function AuthStateSwitch({ children }: PropsWithChildren): ReactElement {
  const auth = useAuth();
  const state = useStore(auth.state);
  const strings = useStrings(authStrings);
  const common = useStrings(commonStrings);
  switch (state.status) {
    case 'loading':
      return <DelayedLoadingState />;
    case 'signedOut':
      return <SignInScreen hasSessionExpired={state.hasSessionExpired} />;
    case 'locked':
      return (
        <LockedLayout description={strings.lockedHelp}>
          <Slot name="lockedStartNotice" props={{}} />
          <PasswordUnlockForm onUnlocked={() => auth.restoreVerifiedSession()} />
        </LockedLayout>
      );
    case 'signedIn':
      return <SessionProvider value={state.session}>{children}</SessionProvider>;
    case 'storageError':
      return (
        <EmptyState
          icon={DatabaseZap}
          title={strings.storageError}
          description={strings.storageErrorHelp}
        >
          <Button label={common.retry} onPress={() => void auth.restoreSession()} />
          <Button
            label={strings.useOtherAccount}
            variant="plain"
            onPress={() => void auth.signOut()}
          />
        </EmptyState>
      );
  }
}

function DelayedLoadingState(): ReactNode {
  return useHasDelayElapsed(SPINNER_DELAY_MS) && <LoadingState />;
}
