import type { Language } from '@tele/contract/common';

export type Strings<Texts> = Record<Language, Texts>;

/** A French text that is missing, or that takes other parameters, is a type error. */
export function defineStrings<Texts>(strings: { en: Texts; fr: NoInfer<Texts> }): Strings<Texts> {
  return strings;
}
