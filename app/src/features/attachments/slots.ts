import type { AttachmentDescriptor } from '@tele/contract/attachments';
import type { Patient } from '@tele/contract/patients';

declare module '../../runtime/feature' {
  interface SlotProps {
    /**
     * A tile `Button` of the attachments picker. `requestId` is a draft's id, or
     * that of the request whose Add info is being written.
     */
    attachmentSource: {
      requestId: string;
      /** Calls `action` once the draft is saved, or tells the user to complete the patient. */
      runWithPatient: (action: (patient: Patient) => void) => void;
    };
    /** The row of one attachment of kind `archiveSeries`. `onRemove` is set until it is sent. */
    seriesRow: { attachment: AttachmentDescriptor; requestId: string; onRemove?: () => void };
  }
}
