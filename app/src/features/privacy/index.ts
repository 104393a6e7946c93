import ScrollText from 'lucide-react-native/icons/scroll-text';
import Ticket from 'lucide-react-native/icons/ticket';
import type { AppFeature } from '../../runtime/feature';
import { AuditLogScreen } from './audit/AuditLog';
import { AuditScreen } from './audit/AuditScreen';
import { auditStrings } from './audit/strings';
import { DataDeletionSection } from './tickets/DataDeletionSection';
import { ticketErrorLabels, ticketStrings } from './tickets/strings';
import { OpenTicketCount, TicketsSection } from './tickets/TicketsSection';

export const privacyFeature: AppFeature = {
  tabs: {
    Audit: { component: AuditScreen, icon: ScrollText, strings: auditStrings, role: 'auditor' },
  },
  screens: { AuditLog: AuditLogScreen },
  slots: { profileSection: DataDeletionSection },
  adminSections: [
    {
      name: 'tickets',
      icon: Ticket,
      strings: ticketStrings,
      component: TicketsSection,
      badge: OpenTicketCount,
    },
  ],
  labels: { errors: ticketErrorLabels },
};
