import { archiveRoutes, type ArchiveStudy } from '@tele/contract/archive';
import { findIdentityMismatches, type Patient } from '@tele/contract/patients';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../i18n/language';
import { useRouteQuery } from '../../../sync/route-queries';
import { Badge } from '../../../ui/Badge';
import { EmptyState } from '../../../ui/EmptyState';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { PressableRow } from '../../../ui/ListRow';
import { QueryState } from '../../../ui/QueryState';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { archiveStrings } from '../strings';
import { useLabelFormatter } from '../use-label-formatter';
import type { ArchiveQuery } from './SearchForm';
import { SeriesList, type SeriesSelection } from './SeriesList';
import { StudyMismatch } from './StudyMismatch';

interface Props extends SeriesSelection {
  patient: Patient;
}

export function StudyList({ query, ...props }: Props & { query: ArchiveQuery }): ReactElement {
  const strings = useStrings(archiveStrings);
  const search = useRouteQuery(archiveRoutes.searchArchive, query);
  if (!search.isSuccess) return <QueryState query={search} />;
  if (search.data.studies.length === 0) {
    return (
      <EmptyState icon={SearchX} title={strings.noStudies} description={strings.noStudiesHelp} />
    );
  }
  return (
    <Column gap="sm">
      {search.data.studies.map((study, index) => (
        <StudyItem key={study.studyUid} study={study} isLatest={index === 0} {...props} />
      ))}
    </Column>
  );
}

function StudyItem({
  study,
  isLatest,
  patient,
  ...selection
}: Props & { study: ArchiveStudy; isLatest: boolean }): ReactElement {
  const strings = useStrings(archiveStrings);
  const formatLabel = useLabelFormatter();
  const [isExpanded, setIsExpanded] = useState(isLatest);
  const isMatching = findIdentityMismatches(study.identity, patient).length === 0;
  return (
    <View>
      <PressableRow onPress={() => setIsExpanded(!isExpanded)}>
        <Column gap="xxs" isFlexible>
          <Row canWrap>
            <Text variant="strong">{study.description || strings.untitled}</Text>
            {!isMatching && (
              <Badge tone="danger" icon={TriangleAlert} label={strings.otherIdentity} />
            )}
          </Row>
          <Text variant="caption" color="muted">
            {formatLabel(study, study.accessionNumber)}
          </Text>
        </Column>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" />
      </PressableRow>
      {isExpanded && (
        <Section>
          {isMatching ? (
            <SeriesList study={study} {...selection} />
          ) : (
            <StudyMismatch requestId={selection.requestId} patient={patient} study={study} />
          )}
        </Section>
      )}
    </View>
  );
}
