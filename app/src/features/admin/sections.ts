import type { ComponentType } from 'react';
import type { Strings } from '../../i18n/strings';
import { useFeatures } from '../../runtime/feature';
import type { IconComponent } from '../../ui/Icon';

export interface AdminSectionProps {
  /** Undefined at desk width, where the menu stays beside the section. */
  onBack?: () => void;
}

export interface AdminSection {
  name: string;
  icon: IconComponent;
  strings: Strings<{ title: string; summary: string }>;
  /** Renders a `Screen`. */
  component: ComponentType<AdminSectionProps>;
  /** Drawn at the end of the menu row, such as a count. */
  badge?: ComponentType;
}

declare module '../../runtime/feature' {
  interface AppFeature {
    /** Entries of the Admin tab. */
    adminSections?: AdminSection[];
  }
}

export function useAdminSections(): AdminSection[] {
  return useFeatures().flatMap((feature) => feature.adminSections ?? []);
}
