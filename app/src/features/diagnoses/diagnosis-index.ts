import { foldText, splitFoldedWords, type Language } from '@tele/contract/common';
import type { Diagnosis } from '@tele/contract/requests';
import { chunk, groupBy, minBy, uniq } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import { distance } from 'fastest-levenshtein';
import { createStore } from 'tinybase/store';
import { EXPANSION_BY_ABBREVIATION } from './abbreviations';
import { ENTITY_URI_PREFIX, type CodeEntry, type CodeList } from './code-list';

const PREFIX_TABLE = 'prefixes';
const RANKS_CELL = 'ranks';
/** A row for each word prefix of these lengths fills much faster than a row for each code. */
const PREFIX_LENGTHS = { min: 2, max: 3 };
const MIN_CODE_PREFIX_LENGTH = 2;
const ITEMS_PER_TASK = 250;
const MIN_CORRECTABLE_WORD_LENGTH = 4;
/** Two swapped letters are at distance 2. */
const MAX_TYPO_DISTANCE = 2;

/** WHO's titles mix spellings, such as "ischaemic" and "ischemic". */
function convertToAmericanSpelling(foldedText: string): string {
  return foldedText.replace(/[ao]e/g, 'e').replace(/our/g, 'or');
}

/** Has both spellings, so that a half-typed British word, such as "ischa", also matches. */
function buildSearchLine([, , englishTitle, frenchTitle]: CodeEntry): string {
  const titles = foldText(`${englishTitle} ${frenchTitle}`);
  return ` ${uniq([titles, convertToAmericanSpelling(titles)]).join(' ')} `;
}

/**
 * Searches the ICD-11 list by code or by word prefixes, in both languages. Entries are kept in rank
 * order, so a scan stops as soon as it has enough matches.
 */
export class DiagnosisIndex {
  /** Never persisted. Each row lists the ranks of the entries that have a word with its prefix. */
  private readonly store = createStore();
  private readonly searchLines: string[] = [];
  private readonly vocabularyByLength = new Map<number, Set<string>>();
  private readonly entriesByCodePrefix: Record<string, CodeEntry[]>;

  private constructor(
    private readonly rankedEntries: CodeEntry[],
    readonly isPartial: boolean,
  ) {
    this.entriesByCodePrefix = groupBy(rankedEntries, ([code]) =>
      code.slice(0, MIN_CODE_PREFIX_LENGTH),
    );
  }

  /** Yields regularly, so that typing stays responsive while the index is filled. */
  static async build({ entries, coreCodes, isPartial }: CodeList): Promise<DiagnosisIndex> {
    const index = new DiagnosisIndex(rankEntries(entries, new Set(coreCodes)), isPartial);
    const ranksByPrefix = new Map<string, number[]>();
    for (const batch of chunk(index.rankedEntries, ITEMS_PER_TASK)) {
      for (const entry of batch) index.addEntry(entry, ranksByPrefix);
      await delay(0);
    }
    for (const batch of chunk([...ranksByPrefix], ITEMS_PER_TASK)) {
      for (const [prefix, ranks] of batch)
        index.store.setCell(PREFIX_TABLE, prefix, RANKS_CELL, ranks);
      await delay(0);
    }
    return index;
  }

  search(query: string, language: Language, limit: number): Diagnosis[] {
    const words = splitFoldedWords(query).map(convertToAmericanSpelling);
    if (words.length === 0) return [];
    const matches = uniq([
      ...this.findByCode(query.trim().toUpperCase()),
      ...this.findByExpandedWords(words, limit),
      ...this.findByWords(words, limit),
    ]);
    const entries = matches.length > 0 ? matches : this.findWithTypos(words, limit);
    return entries.slice(0, limit).map(([code, entityPath, englishTitle, frenchTitle]) => ({
      code,
      title: (language === 'fr' && frenchTitle) || englishTitle,
      uri: ENTITY_URI_PREFIX + entityPath,
    }));
  }

  private addEntry(entry: CodeEntry, ranksByPrefix: Map<string, number[]>): void {
    const rank = this.searchLines.length;
    const line = buildSearchLine(entry);
    this.searchLines.push(line);
    for (const word of new Set(line.trim().split(' '))) {
      const words = this.vocabularyByLength.get(word.length) ?? new Set();
      this.vocabularyByLength.set(word.length, words.add(word));
      for (const prefix of [word.slice(0, PREFIX_LENGTHS.min), word.slice(0, PREFIX_LENGTHS.max)]) {
        const ranks = ranksByPrefix.get(prefix) ?? [];
        if (ranks.at(-1) !== rank) ranks.push(rank);
        ranksByPrefix.set(prefix, ranks);
      }
    }
  }

  /** The ranks of the entries that may have a word starting with `word`. */
  private listCandidateRanks(word: string): number[] {
    const prefix = word.slice(0, PREFIX_LENGTHS.max);
    return (this.store.getCell(PREFIX_TABLE, prefix, RANKS_CELL) ?? []) as number[];
  }

  private findByCode(prefix: string): CodeEntry[] {
    if (!/^[0-9A-Z][A-Z]\d|^\d[A-Z]$/.test(prefix)) return [];
    return (this.entriesByCodePrefix[prefix.slice(0, MIN_CODE_PREFIX_LENGTH)] ?? [])
      .filter(([code]) => code.startsWith(prefix))
      .sort(([left], [right]) => (left < right ? -1 : 1));
  }

  private findByExpandedWords(words: string[], limit: number): CodeEntry[] {
    if (!words.some((word) => EXPANSION_BY_ABBREVIATION.has(word))) return [];
    const expansion = words.map((word) => EXPANSION_BY_ABBREVIATION.get(word) ?? word).join(' ');
    return this.findByWords(convertToAmericanSpelling(expansion).split(' '), limit);
  }

  private findByWords(words: string[], limit: number): CodeEntry[] {
    return this.findBySpellings(
      words.map((word) => [word]),
      limit,
    );
  }

  private findWithTypos(words: string[], limit: number): CodeEntry[] {
    const spellings = words.map((word) =>
      this.findByWords([word], 1).length > 0 ? [word] : this.findSimilarWords(word),
    );
    return this.findBySpellings(spellings, limit);
  }

  private findSimilarWords(word: string): string[] {
    if (word.length < MIN_CORRECTABLE_WORD_LENGTH) return [];
    const sortLetters = (text: string): string => [...text].sort().join('');
    const similarWords: string[] = [];
    for (const length of [word.length - 1, word.length, word.length + 1]) {
      for (const candidate of this.vocabularyByLength.get(length) ?? []) {
        // One typo cannot change both ends of a word, and this test is far cheaper than `distance`.
        if (candidate[0] !== word[0] && candidate.at(-1) !== word.at(-1)) continue;
        const editCount = distance(word, candidate);
        const isSwap =
          editCount === MAX_TYPO_DISTANCE && sortLetters(word) === sortLetters(candidate);
        if (editCount === 1 || isSwap) similarWords.push(candidate);
      }
    }
    return similarWords;
  }

  /** Finds the entries that, for each query word, have a word starting with one of its spellings. */
  private findBySpellings(spellingsByWord: string[][], limit: number): CodeEntry[] {
    const prefixesByWord = spellingsByWord.map((spellings) => spellings.map((word) => ` ${word}`));
    const isMatch = (text: string): boolean =>
      prefixesByWord.every((prefixes) => prefixes.some((prefix) => text.includes(prefix)));

    const candidateLists = spellingsByWord
      .filter((spellings) => spellings.every((word) => word.length >= PREFIX_LENGTHS.min))
      .map((spellings) => spellings.flatMap((word) => this.listCandidateRanks(word)));
    const shortestList = minBy(candidateLists, (ranks) => ranks.length);
    const ranks = shortestList
      ? uniq(shortestList).sort((left, right) => left - right)
      : this.searchLines.keys();

    const matches: CodeEntry[] = [];
    for (const rank of ranks) {
      if (matches.length >= limit) break;
      const entry = this.rankedEntries[rank];
      if (entry && isMatch(this.searchLines[rank] ?? '')) matches.push(entry);
    }
    return matches;
  }
}

/** Core codes come first, and then shorter titles, which are the more general ones. */
function rankEntries(entries: CodeEntry[], coreCodes: Set<string>): CodeEntry[] {
  const byTitleLength = [...entries].sort((left, right) => left[2].length - right[2].length);
  return [
    ...byTitleLength.filter(([code]) => coreCodes.has(code)),
    ...byTitleLength.filter(([code]) => !coreCodes.has(code)),
  ];
}
