import type { AppFeature } from '../../runtime/feature';
import { ReportButton } from './ReportButton';

export const reportsFeature: AppFeature = { slots: { caseAction: ReportButton } };
