import type { AppFeature } from '../../runtime/feature';
import { AuthenticatorScreen } from './authenticator/AuthenticatorScreen';
import { DevicesScreen } from './devices/DevicesScreen';
import { ChangePasswordScreen } from './password/ChangePasswordScreen';
import { ForgotPasswordButton } from './password/ForgotPasswordButton';
import { SecurityMenu } from './SecurityMenu';
import { accountErrorLabels } from './strings';

export const accountsFeature: AppFeature = {
  screens: {
    ChangePassword: ChangePasswordScreen,
    Authenticator: AuthenticatorScreen,
    Devices: DevicesScreen,
  },
  slots: { profileSection: SecurityMenu, signInAction: ForgotPasswordButton },
  labels: { errors: accountErrorLabels },
};
