import { adminRoutes, MAX_STAFF_FILE_BYTES, type StaffReport } from '@tele/contract/admin';
import { ApiError } from '@tele/contract/api';
import { MINUTE_MS } from '@tele/contract/common';
import type { AxiosRequestConfig } from 'axios';
import { useState } from 'react';
import { useDevice } from '../../../device/context';
import { useLanguage } from '../../../i18n/language';
import { useSession } from '../../../sync/hooks';
import { useRouteMutation } from '../../../sync/route-queries';

export interface StaffFile {
  name: string;
  content: ArrayBuffer;
  report: StaffReport;
  status: 'invalid' | 'ready' | 'unchanged' | 'imported';
}

interface StaffImport {
  file: StaffFile | undefined;
  chooseFile: () => Promise<void>;
  importFile: (file: StaffFile) => Promise<void>;
}

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

export function useStaffImport(): StaffImport {
  const { filePicker } = useDevice();
  const { api } = useSession();
  const mutate = useRouteMutation();
  const input = { language: useLanguage() };
  const [file, setFile] = useState<StaffFile>();

  async function chooseFile(): Promise<void> {
    const [pickedFile] = await filePicker.pickFiles({ types: ['csv'] });
    if (!pickedFile) return;
    setFile(undefined);
    if ((pickedFile.sizeBytes ?? 0) > MAX_STAFF_FILE_BYTES) {
      throw new ApiError(413, 'staffFileTooLarge', `sizeBytes exceeds ${MAX_STAFF_FILE_BYTES}`);
    }
    // Copied, because axios sends the whole buffer behind a typed array.
    const content = new Uint8Array(await pickedFile.readBytes()).buffer;
    const report = await api.callRoute(adminRoutes.previewStaffImport, input, buildUpload(content));
    setFile({ name: pickedFile.name, content, report, status: getPreviewStatus(report) });
  }

  async function importFile({ name, content }: StaffFile): Promise<void> {
    const report = await mutate(adminRoutes.importStaff, input, buildUpload(content));
    setFile({ name, content, report, status: 'imported' });
  }

  return { file, chooseFile, importFile };
}

function buildUpload(data: ArrayBuffer): AxiosRequestConfig {
  const headers = { 'Content-Type': 'application/octet-stream' };
  return { data, headers, timeout: UPLOAD_TIMEOUT_MS };
}

function getPreviewStatus({ rows }: StaffReport): StaffFile['status'] {
  if (rows.some(({ outcome }) => outcome === 'invalid')) return 'invalid';
  return rows.length > 0 ? 'ready' : 'unchanged';
}
