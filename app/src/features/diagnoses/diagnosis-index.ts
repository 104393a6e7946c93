import { foldText, splitFoldedWords, type Language } from '@tele/contract/common';
import type { Diagnosis } from '@tele/contract/requests';
import { chunk, uniq } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import { distance } from 'fastest-levenshtein';
import { createStore } from 'tinybase/store';
import { EXPANSION_BY_ABBREVIATION } from './abbreviations';
import { ENTITY_URI_PREFIX, type CodeEntry, type CodeList } from './code-list';

const BLOCK_TABLE = 'blocks';
const TEXT_CELL = 'text';
/** A row for each code is several times slower to fill and to scan than a row for each block. */
const ENTRIES_PER_BLOCK = 250;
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
  /** Never persisted. Each row holds the searchable text of one block, a line for each entry. */
  private readonly store = createStore();
  private readonly vocabularyByLength = new Map<number, Set<string>>();

  private constructor(
    private readonly rankedEntries: CodeEntry[],
    readonly isPartial: boolean,
  ) {}

  /** Yields after each block, so that typing stays responsive while the index is filled. */
  static async build({ entries, coreCodes, isPartial }: CodeList): Promise<DiagnosisIndex> {
    const index = new DiagnosisIndex(rankEntries(entries, new Set(coreCodes)), isPartial);
    for (const [blockIndex, block] of chunk(index.rankedEntries, ENTRIES_PER_BLOCK).entries()) {
      index.addBlock(blockIndex, block);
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

  private addBlock(blockIndex: number, block: CodeEntry[]): void {
    const text = block.map(buildSearchLine).join('\n');
    this.store.setCell(BLOCK_TABLE, String(blockIndex), TEXT_CELL, text);
    for (const word of text.split(' ')) {
      const words = this.vocabularyByLength.get(word.length) ?? new Set();
      this.vocabularyByLength.set(word.length, words.add(word));
    }
  }

  private findByCode(prefix: string): CodeEntry[] {
    if (!/^[0-9A-Z][A-Z]\d|^\d[A-Z]$/.test(prefix)) return [];
    return this.rankedEntries
      .filter(([code]) => code.startsWith(prefix))
      .sort(([left], [right]) => (left < right ? -1 : 1));
  }

  private findByExpandedWords(words: string[], limit: number): CodeEntry[] {
    if (!words.some((word) => EXPANSION_BY_ABBREVIATION.has(word))) return [];
    const expansion = words.map((word) => EXPANSION_BY_ABBREVIATION.get(word) ?? word).join(' ');
    return this.findByWords(convertToAmericanSpelling(expansion).split(' '), limit);
  }

  private findByWords(words: string[], limit: number): CodeEntry[] {
    return this.scanBlocks(
      words.map((word) => [word]),
      limit,
    );
  }

  private findWithTypos(words: string[], limit: number): CodeEntry[] {
    const spellings = words.map((word) =>
      this.findByWords([word], 1).length > 0 ? [word] : this.findSimilarWords(word),
    );
    return this.scanBlocks(spellings, limit);
  }

  private findSimilarWords(word: string): string[] {
    if (word.length < MIN_CORRECTABLE_WORD_LENGTH) return [];
    const sortLetters = (text: string): string => [...text].sort().join('');
    return [word.length - 1, word.length, word.length + 1]
      .flatMap((length) => [...(this.vocabularyByLength.get(length) ?? [])])
      .filter((candidate) => {
        const editCount = distance(word, candidate);
        return (
          editCount === 1 ||
          (editCount === MAX_TYPO_DISTANCE && sortLetters(word) === sortLetters(candidate))
        );
      });
  }

  /** Finds the entries that, for each query word, have a word starting with one of its spellings. */
  private scanBlocks(spellingsByWord: string[][], limit: number): CodeEntry[] {
    const prefixesByWord = spellingsByWord.map((spellings) => spellings.map((word) => ` ${word}`));
    const isMatch = (text: string): boolean =>
      prefixesByWord.every((prefixes) => prefixes.some((prefix) => text.includes(prefix)));

    const matches: CodeEntry[] = [];
    for (const blockId of this.store.getRowIds(BLOCK_TABLE)) {
      if (matches.length >= limit) break;
      const text = this.store.getCell(BLOCK_TABLE, blockId, TEXT_CELL) as string;
      if (!isMatch(text)) continue;
      for (const [lineIndex, line] of text.split('\n').entries()) {
        const entry = this.rankedEntries[Number(blockId) * ENTRIES_PER_BLOCK + lineIndex];
        if (entry && isMatch(line)) matches.push(entry);
      }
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
