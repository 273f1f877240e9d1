import { z } from 'zod/v3';
import { ROLES } from '../businesses/roles.js';
import { shopShape } from '../catalog/shapes.js';
import { changesTo, email } from '../validation/fields.js';

export const INVITATION_DAYS = 14;

const role = z.enum(ROLES);

export const newMember = z.object({
  inviteEmail: email,
  role: role.default('staff'),
  enabled: z.boolean().optional(),
});

export const memberChanges = changesTo({ role, enabled: z.boolean() });

/** `userId` and `name` are null until the invitation is accepted, and `expiresAt` after that. */
export const memberShape = z.object({
  id: z.string(),
  businessId: z.string(),
  userId: z.string().nullable(),
  name: z.string().nullable(),
  inviteEmail: z.string(),
  role,
  enabled: z.boolean(),
  status: z.enum(['invited', 'active']),
  expiresAt: z.string().nullable().default(null),
  version: z.number(),
});

/** A membership as the person who was invited sees it. */
export const invitationShape = z.object({
  id: z.string(),
  role,
  shop: shopShape.pick({ id: true, name: true, logoUrl: true, themeColor: true }),
});
