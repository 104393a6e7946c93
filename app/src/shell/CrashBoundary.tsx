import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useDevice } from '../device/context';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/language';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Confines a rendering error to one screen, so that alerts and the outbox keep working. */
export function CrashBoundary({
  children,
  onBack,
}: PropsWithChildren<{ onBack?: () => void }>): ReactElement {
  const { crashReporter } = useDevice();
  const strings = useStrings(commonStrings);
  return (
    <ErrorBoundary
      onError={(error) => crashReporter.reportError(error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <EmptyState icon={TriangleAlert} title={strings.crash} description={strings.crashHelp}>
          <Button label={strings.retry} onPress={resetErrorBoundary} />
          {onBack && <Button label={strings.back} variant="plain" onPress={onBack} />}
        </EmptyState>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
