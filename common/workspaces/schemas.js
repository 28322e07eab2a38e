import * as z from 'zod';
import {emailAddress, id, name, right} from '../schemas.js';

export const role = z.enum(['admin', 'member']);
export const workspaceFields = z.object({name});
export const invitation = z.object({address: emailAddress, role: role.default('member')});

/** Only the named resources change; null takes a right away. */
export const memberChanges = z.object({role: role.optional(), rights: z.record(id, right.nullable()).optional()});

export const workspace = z.object({
    id,
    name: z.string(),
    role,
    joined: z.boolean().describe('False while it is only an invitation'),
    invitedBy: z.string().nullable(),
    adminUserIds: z.array(id),
    memberCount: z.int(),
});

const member = z.object({
    workspaceId: id,
    userId: id,
    address: z.string(),
    displayName: z.string(),
    role,
    joined: z.boolean(),
    rights: z.record(id, right).describe("Admins see everyone's, and members their own"),
});

const workspaceResource = z.object({
    id,
    kind: z.enum(['mailbox', 'drive_folder', 'calendar', 'address_book']),
    name: z.string(),
    parentId: id.nullable(),
    right,
});

export const workspaceDetail = workspace.extend({members: z.array(member), resources: z.array(workspaceResource)});
