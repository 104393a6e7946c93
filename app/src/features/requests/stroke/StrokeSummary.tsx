import { NIHSS_ITEMS, type NihssScores, type StrokeDetails } from '@tele/contract/requests';
import type { ReactElement } from 'react';
import { useDateFormats } from '../../../i18n/dates';
import { useLanguage, useStrings } from '../../../i18n/language';
import { Detail, DetailGrid } from '../../../ui/Section';
import { nihssStrings } from './nihss-strings';
import { strokeStrings } from './strings';

/** Shows what was entered, and derives no eligibility or dose from it. */
export function StrokeSummary({ stroke }: { stroke: StrokeDetails }): ReactElement {
  const strings = useStrings(strokeStrings);
  const language = useLanguage();
  const { formatDateTime } = useDateFormats();
  const { deficitSide, bloodPressure, glucose, nihssScores } = stroke;
  return (
    <DetailGrid>
      <Detail label={strings.nihss} value={String(stroke.nihss)} isProminent />
      <Detail
        label={strings.anticoagulant}
        value={strings.anticoagulantStatuses[stroke.anticoagulant]}
        isProminent
      />
      <Detail label={strings.drug} value={stroke.anticoagulantDrug} />
      <Detail label={strings.lastDose} value={stroke.lastDose} />
      <Detail label={strings.onsetKinds[stroke.onsetKind]} value={formatDateTime(stroke.onsetAt)} />
      <Detail
        label={strings.deficitSide}
        value={deficitSide && strings.deficitSides[deficitSide]}
      />
      <Detail
        label={strings.bloodPressure}
        value={bloodPressure && `${bloodPressure.systolic}/${bloodPressure.diastolic}`}
      />
      <Detail
        label={strings.glucose}
        value={glucose && `${glucose.value.toLocaleString(language)} ${glucose.unit}`}
      />
      <Detail label={strings.weight} value={stroke.weightKg?.toLocaleString(language)} />
      <Detail label={strings.callbackPhone} value={stroke.callbackPhone} />
      {nihssScores && <AbnormalNihssItems scores={nihssScores} />}
    </DetailGrid>
  );
}

function AbnormalNihssItems({ scores }: { scores: NihssScores }): ReactElement {
  const { items, untestable, abnormalItems } = useStrings(nihssStrings);
  const lines = NIHSS_ITEMS.filter((item) => scores[item] !== 0).map(
    (item) => `${items[item].name} · ${scores[item] === 'untestable' ? untestable : scores[item]}`,
  );
  return <Detail label={abnormalItems} value={lines.join('\n')} />;
}
