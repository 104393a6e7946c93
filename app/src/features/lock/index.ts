import type { AppFeature } from '../../runtime/feature';
import { LockGate } from './LockGate';
import { LockSettings } from './LockSettings';

export const lockFeature: AppFeature = {
  wrapper: LockGate,
  slots: { profileSection: LockSettings },
};
