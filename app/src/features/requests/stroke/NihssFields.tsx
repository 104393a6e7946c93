import {
  computeNihssTotal,
  listAllowedScores,
  NIHSS_ITEMS,
  NIHSS_SCALE,
  type NihssItem,
  type NihssScore,
} from '@tele/contract/requests';
import { useField } from 'formik';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { FormChoiceField, FormTextField } from '../../../ui/form';
import { nihssStrings } from './nihss-strings';
import { strokeStrings } from './strings';
import type { StrokeFormValues } from './stroke-form';

export function NihssFields(): ReactElement {
  const strings = { ...useStrings(strokeStrings), ...useStrings(nihssStrings) };
  const [{ value: form }, , helpers] = useField<StrokeFormValues>('stroke');
  const total = computeNihssTotal(form.nihssScores);

  if (form.nihssMethod === 'total') {
    return (
      <>
        <FormTextField
          name="stroke.nihss"
          label={strings.nihss}
          inputMode="numeric"
          isValidatedWhileTyping
        />
        <Button
          label={strings.addUpItems}
          icon={Calculator}
          variant="plain"
          onPress={() => void helpers.setValue({ ...form, nihssMethod: 'items', nihss: '' })}
        />
      </>
    );
  }

  function formatScore(item: NihssItem, score: NihssScore): string {
    return score === 'untestable'
      ? strings.untestable
      : `${score} · ${strings.items[item].scores[score]}`;
  }
  const missingCount = NIHSS_ITEMS.filter((item) => form.nihssScores[item] === undefined).length;
  return (
    <>
      <Button
        label={strings.typeTotal}
        variant="plain"
        onPress={() =>
          void helpers.setValue({ ...form, nihssMethod: 'total', nihss: String(total ?? '') })
        }
      />
      {NIHSS_ITEMS.map((item) => (
        <FormChoiceField
          key={item}
          name={`stroke.nihssScores.${item}`}
          label={`${NIHSS_SCALE[item].code}. ${strings.items[item].name}`}
          layout="twoColumns"
          choices={listAllowedScores(item).map((value) => ({
            value,
            label: formatScore(item, value),
          }))}
        />
      ))}
      <Banner
        tone={total === undefined ? 'warning' : 'accent'}
        message={total === undefined ? strings.missingItems(missingCount) : strings.total(total)}
      />
    </>
  );
}
