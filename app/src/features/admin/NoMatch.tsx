import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { EmptyState } from '../../ui/EmptyState';
import { adminStrings } from './strings';

export function NoMatch(): ReactElement {
  const strings = useStrings(adminStrings);
  return <EmptyState icon={SearchX} title={strings.noMatch} description={strings.noMatchHelp} />;
}
