import type { ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import type { AsyncAction } from '../../runtime/use-async-action';
import { NetworkError } from '../../sync/api-client';
import { Banner } from '../../ui/Banner';
import { authStrings } from './strings';

export function SignInErrorBanner({ action }: { action: AsyncAction<[]> }): ReactElement {
  const strings = useStrings(authStrings);
  const message = action.error instanceof NetworkError ? strings.unreachable : action.errorMessage;
  return <Banner tone="danger" message={message} />;
}
