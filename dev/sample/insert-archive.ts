import type { SampleRegion } from './insert-cases';

export async function insertSampleArchive(_region: SampleRegion): Promise<void> {}
