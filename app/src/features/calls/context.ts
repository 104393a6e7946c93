import { createRequiredContext } from '../../runtime/required-context';
import type { CallIntent } from './room-client';

interface CallLauncher {
  isInCall: boolean;
  openCall: (intent: CallIntent) => void;
}

export const [CallLauncherProvider, useCallLauncher] =
  createRequiredContext<CallLauncher>('CallLauncher');
