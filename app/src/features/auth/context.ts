import { createRequiredContext } from '../../runtime/required-context';
import type { AuthController } from './auth-controller';

export const [AuthProvider, useAuth] = createRequiredContext<AuthController>('Auth');
