import type { SampleRegion } from './insert-cases';

export async function insertSamplePhotos(_region: SampleRegion): Promise<void> {}
