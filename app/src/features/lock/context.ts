import { createRequiredContext } from '../../runtime/required-context';
import type { AppLock } from './app-lock';

export const [AppLockProvider, useAppLock] = createRequiredContext<AppLock>('AppLock');
