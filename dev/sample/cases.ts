import type { PatientIdentity } from '@tele/contract/patients';
import type { Conclusion, ReplyKind, RequestContent, RequestType } from '@tele/contract/requests';
import type { AccountName } from './directory';

export interface SampleCase {
  requester: AccountName;
  /** The request goes to the sample group of the same name. */
  type: RequestType;
  minutesAgo: number;
  patient: PatientIdentity;
  question: string;
  history: string;
  derm?: RequestContent['derm'];
  nihss?: number;
  replies?: { author: AccountName; kind: ReplyKind; text: string; conclusion?: Conclusion }[];
}

/** Invented patients and exchanges. They are not clinical guidance. */
export const sampleCases = {
  stroke: {
    requester: 'emergency',
    type: 'stroke',
    minutesAgo: 25,
    patient: {
      lastName: 'Roussel',
      firstName: 'Georges',
      birthDate: '1948-09-02',
      sex: 'M',
      localId: 'BR204817',
    },
    question:
      'Sudden right arm weakness and word-finding difficulty during a meal. CT done. Should he be transferred?',
    history: 'Hypertension, type 2 diabetes. Independent at home.',
    nihss: 11,
    replies: [
      {
        author: 'neurologist',
        kind: 'question',
        text: 'Any surgery, trauma or bleeding in the last three months?',
      },
    ],
  },
  legUlcer: {
    requester: 'nurse',
    type: 'derm',
    minutesAgo: 190,
    patient: {
      lastName: 'Lebœuf',
      firstName: 'Hélène',
      birthDate: '1938-03-14',
      sex: 'F',
      localId: 'T-0412',
    },
    question: 'The ulcer is getting larger despite daily dressings. Should we change the protocol?',
    history: 'Venous insufficiency. No fever. Walks with a frame.',
    derm: { site: 'Left medial ankle', durationDays: 42, evolving: true },
  },
  pigmentedLesion: {
    requester: 'gp',
    type: 'oncoderm',
    minutesAgo: 1500,
    patient: {
      lastName: 'Nguyen',
      firstName: 'Thomas',
      birthDate: '1971-11-23',
      sex: 'M',
      localId: null,
    },
    question: 'Asymmetric pigmented lesion of 8 mm, with two colours. Does it need excision?',
    history: 'Outdoor worker. No personal or family history of melanoma.',
    derm: { site: 'Upper back, right side', durationDays: 180, evolving: true },
    replies: [
      { author: 'dermatologist', kind: 'question', text: 'Has it bled or itched?' },
      { author: 'gp', kind: 'info', text: 'It has itched for a month. No bleeding.' },
      {
        author: 'dermatologist',
        kind: 'opinion',
        conclusion: 'followUp',
        text: 'The change and the asymmetry call for dermoscopy and excision. Our secretary will offer him an appointment this week.',
      },
    ],
  },
  hyponatraemia: {
    requester: 'emergency',
    type: 'generic',
    minutesAgo: 75,
    patient: {
      lastName: 'Da Silva',
      firstName: 'Maria',
      birthDate: '1944-06-30',
      sex: 'F',
      localId: 'BR198233',
    },
    question:
      'Sodium 126 mmol/L found after a fall, with no neurological sign. Can she be managed here?',
    history: 'Started a thiazide three weeks ago.',
  },
} satisfies Record<string, SampleCase>;
export type CaseName = keyof typeof sampleCases;
