import KeyRound from 'lucide-react-native/icons/key-round';
import type { AppFeature } from '../../runtime/feature';
import { PortalsSection } from './PortalsSection';
import { portalErrorLabels, portalStrings } from './strings';

export const portalFeature: AppFeature = {
  adminSections: [
    { name: 'portal', icon: KeyRound, strings: portalStrings, component: PortalsSection },
  ],
  labels: { errors: portalErrorLabels },
};
