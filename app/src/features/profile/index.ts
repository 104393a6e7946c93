import CircleUser from 'lucide-react-native/icons/circle-user';
import type { AppFeature } from '../../runtime/feature';
import { ProfileScreen } from './ProfileScreen';
import { profileStrings } from './strings';

export const profileFeature: AppFeature = {
  tabs: { Profile: { component: ProfileScreen, icon: CircleUser, strings: profileStrings } },
};
