import type { ExpertGroup } from '@tele/contract/directory';
import { useExpertGroups } from '../../directory/expert-groups';

export function useGroup(groupId: string | null | undefined): ExpertGroup | undefined {
  return useExpertGroups().find(({ id }) => id === groupId);
}
