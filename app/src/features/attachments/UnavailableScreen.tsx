import type { ReactElement } from 'react';
import { useErrorCodeFormatter } from '../../runtime/labels';
import { useAppNavigation } from '../../runtime/navigation';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';

/** For an address whose draft, photo or round item is gone. */
export function UnavailableScreen({ title }: { title: string }): ReactElement {
  const navigation = useAppNavigation();
  const formatErrorCode = useErrorCodeFormatter();
  return (
    <Screen title={title} onBack={() => navigation.goBack()}>
      <Banner message={formatErrorCode('notFound')} />
    </Screen>
  );
}
