export {};

declare module '../../runtime/navigation' {
  interface TabParams {
    Admin: { section?: string } | undefined;
  }

  // A form without an id creates the record.
  interface ScreenParams {
    AdminSection: { section: string };
    AdminUser: { userId: string };
    AdminUserForm: { userId: string } | undefined;
    AdminGroup: { groupId: string };
    AdminGroupForm: { groupId: string } | undefined;
    AdminAddMembers: { groupId: string };
    AdminEstablishment: { establishmentId: string };
    AdminEstablishmentForm: { establishmentId: string } | undefined;
    AdminArchiveForm: { establishmentId: string };
  }
}
