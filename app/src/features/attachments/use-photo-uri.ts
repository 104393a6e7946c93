import type { Route } from '@tele/contract/api';
import { attachmentRoutes } from '@tele/contract/attachments';
import { MINUTE_MS } from '@tele/contract/common';
import { useEffect, useState } from 'react';
import { useIsPreloaded } from '../../runtime/visibility';
import { useConnectionStatus, useSession } from '../../sync/hooks';
import { getUploadId, uploadTable } from '../../sync/uploads/upload';
import type { UserSession } from '../../sync/user-session';
import { createJpegUri } from './jpeg-uri';
import { getUploadState, type KnownAttachment } from './known-attachments';

const DOWNLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

type PhotoRendition = 'content' | 'thumbnail';

interface PhotoUri {
  uri?: string;
  error?: unknown;
  retry: () => void;
}

/**
 * Loads a photo into memory, from the device until it is uploaded and then from the server. It is
 * kept only while the caller is mounted, which must be keyed by the photo's id.
 */
export function usePhotoUri(photo: KnownAttachment, rendition: PhotoRendition): PhotoUri {
  const session = useSession();
  const isOnline = useConnectionStatus() === 'online';
  const isPreloaded = useIsPreloaded();
  const [{ uri, error }, setResult] = useState<Omit<PhotoUri, 'retry'>>({});
  const [retryCount, setRetryCount] = useState(0);
  const { id } = photo;
  const isUploaded = getUploadState(photo) === 'uploaded';
  const uploadId = photo.uploadEntry && !isUploaded ? getUploadId(photo.uploadEntry) : undefined;

  useEffect(() => {
    if (isPreloaded || uri || (!isUploaded && !uploadId)) return;
    const controller = new AbortController();
    const { signal } = controller;
    const loading = uploadId
      ? readLocalPhoto(session, uploadId, rendition)
      : downloadPhoto(session, { attachmentId: id, rendition }, signal);
    loading.then(
      (loadedUri) => !signal.aborted && setResult({ uri: loadedUri }),
      (loadError: unknown) => !signal.aborted && setResult({ error: loadError }),
    );
    return () => controller.abort();
  }, [session, id, rendition, uri, isUploaded, uploadId, isOnline, isPreloaded, retryCount]);

  function retry(): void {
    setResult({});
    setRetryCount(retryCount + 1);
  }
  return { uri, error, retry };
}

async function readLocalPhoto(
  { store, uploader }: UserSession,
  uploadId: string,
  rendition: PhotoRendition,
): Promise<string | undefined> {
  if (rendition === 'thumbnail') return store.getRow(uploadTable, uploadId)?.thumbnailUri;
  const bytes = await uploader.readBytes(uploadId);
  return bytes && createJpegUri(bytes);
}

async function downloadPhoto(
  { api }: UserSession,
  input: { attachmentId: string; rendition: PhotoRendition },
  signal: AbortSignal,
): Promise<string> {
  const { url } = await api.callRoute(attachmentRoutes.signAttachmentUrl, input, { signal });
  const config = { url, signal, responseType: 'blob', timeout: DOWNLOAD_TIMEOUT_MS } as const;
  const blob = await api.callRoute<Route>(attachmentRoutes.downloadAttachment, {}, config);
  // FileReader encodes natively, which on a phone is much faster than `createJpegUri`.
  const reader = new FileReader();
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error(`Cannot read attachment ${input.attachmentId}`));
    reader.readAsDataURL(blob as Blob);
  });
}
