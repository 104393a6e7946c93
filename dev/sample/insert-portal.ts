import type { SampleRegion } from './insert-cases';

export async function insertSamplePortal(_region: SampleRegion): Promise<void> {}
