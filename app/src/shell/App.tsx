import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AuthController } from '../features/auth/auth-controller';
import { AuthGate } from '../features/auth/AuthGate';
import { AppProviders, type AppProvidersProps } from './AppProviders';
import { CrashBoundary } from './CrashBoundary';
import { features } from './features';
import { Navigator } from './Navigator';

interface Props extends AppProvidersProps {
  /** Called after unmounting, once drafts are saved and the local database is closed. */
  onStopped?: () => void;
}

export function App({ onStopped, ...providerProps }: Props): ReactElement {
  const [auth] = useState(() => {
    const sessionServices = features.flatMap((feature) => feature.sessionServices ?? []);
    return new AuthController(providerProps.device, sessionServices);
  });
  const { device } = providerProps;
  useEffect(
    () =>
      auth.state.subscribe(() => {
        if (auth.hasUserSignedOut()) for (const feature of features) feature.onSignedOut?.(device);
      }),
    [auth, device],
  );

  const notifyStopped = useEffectEvent(() => onStopped?.());
  useEffect(() => {
    void auth.restoreSession();
    return () => void auth.stop().finally(() => notifyStopped());
  }, [auth]);

  return (
    <AppProviders {...providerProps}>
      <CrashBoundary>
        <AuthGate auth={auth}>
          <Navigator />
        </AuthGate>
      </CrashBoundary>
    </AppProviders>
  );
}
