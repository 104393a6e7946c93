import { MAX_LABEL_LENGTH, type ArchiveIdentity, type SeriesLabel } from '@tele/contract/archive';
import { calendarDateSchema } from '@tele/contract/common';
import { readText, readValues, type Dataset, type Keyword } from './dataset';

type PersonName = string | { Alphabetic?: string; Ideographic?: string } | null | undefined;

export function readIdentity(dataset: Dataset): ArchiveIdentity {
  const name = readValues(dataset, 'PatientName')[0] as PersonName;
  const nameText = typeof name === 'string' ? name : name?.Alphabetic || name?.Ideographic;
  const [lastName = '', givenName = '', middleName = ''] = String(nameText ?? '')
    .replaceAll('\0', '')
    .split('^');
  const sex = readText(dataset, 'PatientSex').toUpperCase();
  return {
    lastName: lastName.trim(),
    firstName: `${givenName} ${middleName}`.trim(),
    birthDate: readDate(dataset, 'PatientBirthDate') ?? '',
    sex: sex === 'F' || sex === 'M' ? sex : 'U',
    localId: readText(dataset, 'PatientID') || null,
  };
}

export function readStudyLabel(dataset: Dataset): SeriesLabel {
  const time = /^(\d{2}):?(\d{2})/.exec(readText(dataset, 'StudyTime'));
  return {
    modality: readLabelText(dataset, 'ModalitiesInStudy'),
    description: readLabelText(dataset, 'StudyDescription'),
    studyDate: readDate(dataset, 'StudyDate'),
    studyTime: time && time.slice(1).join(':'),
  };
}

export function readSeriesLabel(dataset: Dataset): SeriesLabel {
  const study = readStudyLabel(dataset);
  return {
    ...study,
    modality: readLabelText(dataset, 'Modality'),
    description: readLabelText(dataset, 'SeriesDescription') || study.description,
  };
}

function readLabelText(dataset: Dataset, keyword: Keyword): string {
  return readText(dataset, keyword).slice(0, MAX_LABEL_LENGTH);
}

function readDate(dataset: Dataset, keyword: Keyword): string | null {
  const date = readText(dataset, keyword).replace(/^(\d{4})\.?(\d{2})\.?(\d{2})$/, '$1-$2-$3');
  return calendarDateSchema.safeParse(date).data ?? null;
}
