import type { AppFeature } from '../../runtime/feature';
import type { NotificationTapHandler } from '../notifications/tap-handlers';
import { AlertListBanners } from './AlertListBanners';
import { AlertProfileSections } from './AlertProfileSections';
import { AlertsWrapper } from './AlertsWrapper';
import { SignOutDutyNotice } from './duty/DutySection';
import { LockedStartAlert } from './incoming/LockedStartAlert';
import { LockScreenAlert } from './incoming/LockScreenAlert';
import { acknowledgeAlert } from './incoming/ringing-alerts';
import { CaseAlertBanner } from './status/CaseAlertBanner';
import { CaseAlertSection } from './status/CaseAlertSection';
import { alertErrorLabels, alertTimelineLabels } from './strings';
import { StrokeAlertButton } from './StrokeAlertButton';

const openRequest: NotificationTapHandler = (navigation, requestId, session) => {
  acknowledgeAlert(session, requestId);
  navigation.navigate('RequestDetail', { requestId });
};

export const alertsFeature: AppFeature = {
  wrapper: AlertsWrapper,
  slots: {
    requestListAction: StrokeAlertButton,
    requestListBanner: AlertListBanners,
    caseBanner: CaseAlertBanner,
    caseTopSection: CaseAlertSection,
    profileTopSection: AlertProfileSections,
    signOutNotice: SignOutDutyNotice,
    lockScreenNotice: LockScreenAlert,
    lockedStartNotice: LockedStartAlert,
  },
  notificationTapHandlers: {
    request: openRequest,
    urgentRequest: openRequest,
    urgentRepeat: openRequest,
    urgentReminder: openRequest,
    reply: openRequest,
    nobodyOnDuty: (navigation) => navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true }),
  },
  labels: { errors: alertErrorLabels, timeline: alertTimelineLabels },
};
