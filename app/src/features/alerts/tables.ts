import { alertRecordType, dutyRecordType } from '@tele/contract/alerts';
import { defineMemoryTable, getFeedTable } from '../../sync/tables';

export const alertTable = getFeedTable(alertRecordType);
export const dutyTable = getFeedTable(dutyRecordType);

export interface Acknowledgement {
  requestId: string;
  /** The rings up to this server time have been seen on this device. */
  untilMs: number;
}

export const acknowledgementTable = defineMemoryTable<Acknowledgement>('alertAcknowledgement');
