import * as z from 'zod';

export const passwordLinkPurposeSchema = z.enum(['invitation', 'reset']);
export type PasswordLinkPurpose = z.infer<typeof passwordLinkPurposeSchema>;

/** The token follows this path in the URL's fragment, which a browser sends to no server. */
export const PASSWORD_LINK_PATH = '/set-password';
