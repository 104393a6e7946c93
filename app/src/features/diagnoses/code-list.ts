/** A tuple keeps the bundled release small. An empty `frenchTitle` falls back to English. */
export type CodeEntry = [
  code: string,
  entityPath: string,
  englishTitle: string,
  frenchTitle: string,
];

export interface CodeList {
  /** True for the core list, which is used when the build has no WHO release. */
  isPartial: boolean;
  /** The codes that these request types commonly need. They rank first. */
  coreCodes: string[];
  entries: CodeEntry[];
}

/** An entry's URI is this prefix followed by its `entityPath`. */
export const ENTITY_URI_PREFIX = 'http://id.who.int/icd/release/11/mms/';
