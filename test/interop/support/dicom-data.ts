import path from 'node:path';

/** A path in the directory of public DICOM files that `DICOM_TEST_DATA` names. */
export function getDicomDataPath(...segments: string[]) {
  const directory = process.env.DICOM_TEST_DATA;
  if (!directory) throw new Error('Set DICOM_TEST_DATA to the directory of the public DICOM files');
  return path.resolve(directory, ...segments);
}
