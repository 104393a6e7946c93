import type { Role } from '@tele/contract/directory';
import type { ComponentType, PropsWithChildren } from 'react';
import type { Device } from '../device/device';
import type { Strings } from '../i18n/strings';
import type { SessionService } from '../sync/user-session';
import type { IconComponent } from '../ui/Icon';
import type { ScreenParams, ScreenProps, TabParams, TabProps } from './navigation';
import { createRequiredContext } from './required-context';

/** Props by slot name. A feature declares the slots that it renders in its `slots.ts`. */
export interface SlotProps {}

export interface TabDefinition<Name extends keyof TabParams> {
  component: ComponentType<TabProps<Name>>;
  icon: IconComponent;
  strings: Strings<{ title: string }>;
  /** Without it, every user has the tab. */
  role?: Role;
  /** Drawn over the icon, such as an unread count. */
  badge?: ComponentType;
}

/** User-facing texts by a code from the server or the outbox. */
export type Labels = Record<string, string | ((details: Record<string, string>) => string)>;

/** What a feature contributes to the signed-in app. */
export interface AppFeature {
  tabs?: { [Name in keyof TabParams]?: TabDefinition<Name> };
  screens?: { [Name in keyof ScreenParams]?: ComponentType<ScreenProps<Name>> };
  /** Wraps the navigator, to provide a context or to draw above every screen. */
  wrapper?: ComponentType<PropsWithChildren>;
  /** Components that this feature places in other features' screens. */
  slots?: { [Name in keyof SlotProps]?: ComponentType<SlotProps[Name]> };
  sessionServices?: SessionService[];
  /** Called after a sign-out, and at each start until the next sign-in. Not after an expiry. */
  onSignedOut?: (device: Device) => void;
  labels?: {
    /** By API error code or validation code. */
    errors?: Strings<Labels>;
    /** By audit action. */
    timeline?: Strings<Labels>;
    /** By route name, for the outbox. */
    commands?: Strings<Labels>;
  };
}

export const [FeaturesProvider, useFeatures] = createRequiredContext<AppFeature[]>('Features');
