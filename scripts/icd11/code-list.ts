import { readFile, writeFile } from 'node:fs/promises';
import type { CodeEntry, CodeList } from '../../app/src/features/diagnoses/code-list';
import { readRelease } from './read-release';

const CORE_LIST_URL = new URL('core-list.tsv', import.meta.url);
const GENERATED_LIST_URL = new URL(
  '../../app/src/features/diagnoses/icd11.generated.json',
  import.meta.url,
);

export async function readCoreEntries(): Promise<CodeEntry[]> {
  const lines = (await readFile(CORE_LIST_URL, 'utf8')).split(/\r?\n/);
  return lines
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => line.split('\t') as CodeEntry);
}

/** The release in `releaseDirectory`, or the core list when there is none. */
export async function buildCodeList(releaseDirectory: string | undefined): Promise<CodeList> {
  const coreEntries = await readCoreEntries();
  return {
    isPartial: !releaseDirectory,
    coreCodes: coreEntries.map(([code]) => code),
    entries: releaseDirectory ? await readRelease(releaseDirectory) : coreEntries,
  };
}

/** Writes the list that the app bundles, from the release that ICD11_RELEASE names. */
export async function writeCodeList(): Promise<void> {
  const list = await buildCodeList(process.env.ICD11_RELEASE);
  await writeFile(GENERATED_LIST_URL, JSON.stringify(list));
  const scope = list.isPartial
    ? 'PARTIAL core list; set ICD11_RELEASE for the full release'
    : 'full release';
  console.error(`ICD-11: ${list.entries.length} codes (${scope})`);
}
