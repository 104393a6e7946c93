import { describeSeries, type Picture } from '../pictures';
import type { EntryReference } from './entries';
import type { BundleScope } from './participants';

export function addPictures(
  { bundle, subject }: BundleScope,
  pictures: Picture[],
): EntryReference[] {
  return pictures.flatMap(({ jpeg, caption }) => {
    if (!jpeg) return [];
    const content = { contentType: 'image/jpeg', title: caption, data: jpeg.toString('base64') };
    return bundle.addResource({ resourceType: 'Media', status: 'completed', subject, content });
  });
}

/** Names the series and the documents, whose content stays in the app. */
export function addAttachmentReferences(scope: BundleScope): EntryReference[] {
  const { bundle, subject, series, files, locale } = scope;
  return [
    ...series.map((record) =>
      bundle.addResource({
        resourceType: 'ImagingStudy',
        id: record.id,
        status: 'available',
        subject,
        description: describeSeries(record, locale) || undefined,
        series: [
          {
            uid: record.seriesUid,
            modality: {
              system: 'http://dicom.nema.org/resources/ontology/DCM',
              code: record.modality || 'OT',
            },
          },
        ],
      }),
    ),
    ...files
      .filter(({ uploadState }) => uploadState === 'uploaded')
      .map(({ id, fileName, sizeBytes }) =>
        bundle.addResource({
          resourceType: 'DocumentReference',
          id,
          status: 'current',
          subject,
          content: [
            {
              attachment: {
                contentType: 'application/pdf',
                title: fileName ?? undefined,
                size: sizeBytes,
              },
            },
          ],
        }),
      ),
  ];
}
