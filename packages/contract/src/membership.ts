import { z } from 'zod';
import { idSchema } from './identifiers';

export const ORGANISATION_KINDS = ['municipality', 'county', 'city'] as const;
export const ROLES = ['field', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** `organisations/{id}`, written by the server. */
export const organisationSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string().trim().min(1).max(120),
  kind: z.enum(ORGANISATION_KINDS),
});
export type Organisation = z.infer<typeof organisationSchema>;

/** `users/{id}`, written by the server. */
export const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  displayName: z.string().trim().min(1).max(80),
  role: z.enum(ROLES),
  isDisabled: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

/** What the phone stores about the signed-in member, so that it opens offline. */
export const profileSchema = z.object({
  userId: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  orgId: idSchema,
  organisationName: z.string(),
  organisationKind: z.enum(ORGANISATION_KINDS),
});
export type Profile = z.infer<typeof profileSchema>;
