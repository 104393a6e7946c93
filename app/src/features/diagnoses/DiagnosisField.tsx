import type { Diagnosis } from '@tele/contract/requests';
import X from 'lucide-react-native/icons/x';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../i18n/common-strings';
import { useLanguage, useStrings } from '../../i18n/language';
import { Banner } from '../../ui/Banner';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { PressableRow } from '../../ui/ListRow';
import { ScrollAnchor } from '../../ui/ScrollAnchor';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { diagnosisStrings } from './strings';
import { useDiagnosisIndex } from './use-diagnosis-index';

/** As many as fit between the field and a phone's keyboard. */
const MAX_RESULTS = 6;

interface Props {
  label: string;
  value: Diagnosis | null;
  onChange: (diagnosis: Diagnosis | null) => void;
}

export function DiagnosisField({ label, value, onChange }: Props): ReactElement {
  const strings = useStrings(diagnosisStrings);
  if (!value) return <DiagnosisSearch label={label} onChange={onChange} />;
  return (
    <Field label={label}>
      <Row>
        <Column isFlexible>
          <Text>{`${value.code} ${value.title}`}</Text>
        </Column>
        <IconButton label={strings.remove} icon={X} onPress={() => onChange(null)} />
      </Row>
    </Field>
  );
}

function DiagnosisSearch({ label, onChange }: Omit<Props, 'value'>): ReactElement {
  const strings = useStrings(diagnosisStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const { index, loading } = useDiagnosisIndex();
  const [query, setQuery] = useState('');
  const results = useMemo(
    () => index?.search(query, language, MAX_RESULTS) ?? [],
    [index, query, language],
  );
  const isSearching = query.trim() !== '';

  return (
    <ScrollAnchor trigger={Number(isSearching)} isEnabled={isSearching}>
      <Column gap="xs">
        <SearchField
          label={label}
          isLabelHidden={false}
          isOptional
          placeholder={strings.placeholder}
          hint={index?.isPartial ? strings.partialList : undefined}
          value={query}
          onChangeText={setQuery}
        />
        {loading.errorMessage !== undefined && (
          <Banner
            tone="warning"
            message={strings.notLoaded}
            action={{ label: common.retry, onPress: loading.run }}
          />
        )}
        <View>
          {results.map((diagnosis) => (
            <DiagnosisRow key={diagnosis.code} {...diagnosis} onSelect={onChange} />
          ))}
          {isSearching && results.length === 0 && (
            <Text color="muted">{index ? strings.noMatch : common.loading}</Text>
          )}
        </View>
        {isSearching && (
          <Text variant="caption" color="muted">
            {strings.citation}
          </Text>
        )}
      </Column>
    </ScrollAnchor>
  );
}

const DiagnosisRow = memo(function DiagnosisRow({
  onSelect,
  ...diagnosis
}: Diagnosis & { onSelect: Props['onChange'] }): ReactElement {
  return (
    <PressableRow onPress={() => onSelect(diagnosis)}>
      <Text variant="strong" style={styles.title}>
        {diagnosis.title}
      </Text>
      <Text variant="caption" color="muted">
        {diagnosis.code}
      </Text>
    </PressableRow>
  );
});

const styles = StyleSheet.create({ title: { flex: 1 } });
