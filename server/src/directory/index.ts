import { expertGroupsDocumentType } from '@tele/contract/directory';
import type { ServerFeature } from '../platform/feature';
import { listExpertGroups } from './expert-groups';

export const directoryFeature: ServerFeature = {
  documentSources: [{ type: expertGroupsDocumentType, loadDocument: listExpertGroups }],
};
