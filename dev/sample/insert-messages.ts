import type { SampleRegion } from './insert-cases';

export async function insertSampleMessages(_region: SampleRegion): Promise<void> {}
