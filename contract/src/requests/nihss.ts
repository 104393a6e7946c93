import * as z from 'zod';

export const MAX_NIHSS = 42;

const nihssItemSchema = z.enum([
  'consciousness',
  'questions',
  'commands',
  'gaze',
  'visualFields',
  'face',
  'leftArm',
  'rightArm',
  'leftLeg',
  'rightLeg',
  'ataxia',
  'sensation',
  'language',
  'dysarthria',
  'extinction',
]);
export type NihssItem = z.infer<typeof nihssItemSchema>;

/** In the order of the examination. */
export const NIHSS_ITEMS = nihssItemSchema.options;

export const NIHSS_SCALE: Record<
  NihssItem,
  { code: string; maxScore: number; canBeUntestable?: true }
> = {
  consciousness: { code: '1a', maxScore: 3 },
  questions: { code: '1b', maxScore: 2 },
  commands: { code: '1c', maxScore: 2 },
  gaze: { code: '2', maxScore: 2 },
  visualFields: { code: '3', maxScore: 3 },
  face: { code: '4', maxScore: 3 },
  leftArm: { code: '5a', maxScore: 4, canBeUntestable: true },
  rightArm: { code: '5b', maxScore: 4, canBeUntestable: true },
  leftLeg: { code: '6a', maxScore: 4, canBeUntestable: true },
  rightLeg: { code: '6b', maxScore: 4, canBeUntestable: true },
  ataxia: { code: '7', maxScore: 2, canBeUntestable: true },
  sensation: { code: '8', maxScore: 2 },
  language: { code: '9', maxScore: 3 },
  dysarthria: { code: '10', maxScore: 2, canBeUntestable: true },
  extinction: { code: '11', maxScore: 2 },
};

const nihssScoreSchema = z.union([z.int(), z.literal('untestable')], 'required');
export type NihssScore = z.infer<typeof nihssScoreSchema>;
export type NihssScores = Record<NihssItem, NihssScore>;

export const nihssScoresSchema = z
  .record(nihssItemSchema, nihssScoreSchema)
  .refine(
    (scores) => NIHSS_ITEMS.every((item) => listAllowedScores(item).includes(scores[item])),
    'nihssOutOfRange',
  );

export function listAllowedScores(item: NihssItem): NihssScore[] {
  const { maxScore, canBeUntestable } = NIHSS_SCALE[item];
  const scores = Array.from({ length: maxScore + 1 }, (_value, score) => score);
  return canBeUntestable ? [...scores, 'untestable'] : scores;
}

/** An untestable item adds nothing. Returns undefined until every item has a score. */
export function computeNihssTotal(scores: Partial<NihssScores>): number | undefined {
  let total = 0;
  for (const item of NIHSS_ITEMS) {
    const score = scores[item];
    if (score === undefined) return undefined;
    if (score !== 'untestable') total += score;
  }
  return total;
}
