import * as z from 'zod';
import {id, pageOf, right} from '../schemas.js';
import {nameFault} from './names.js';

function checkName(name, context) {
    const fault = nameFault(name);
    if (fault) context.addIssue({code: 'custom', message: fault});
}

/** A name that a person types. An uploaded file keeps its own, whatever spaces it has. */
export const typedItemName = z
    .string()
    .trim()
    .superRefine(checkName)
    .refine((name) => !/\p{Cc}/u.test(name), 'file_name_characters')
    // The app takes these for Finder's notes, and would never show the item again.
    .refine((name) => name !== '.DS_Store' && !name.startsWith('._'), 'file_name_hidden');

/** `root` is the user's own drive. */
export const folderId = z.union([id, z.literal('root')]);

export const uploadFields = z.object({
    folderId: folderId.optional(),
    /** Repeating an upload with the same id stores nothing new. */
    id: id.optional(),
    name: z.string().optional(),
    onConflict: z.enum(['keepBoth', 'replace']).default('keepBoth'),
});

/** With `workspaceId` and no `parentId`, the folder is made at the top of that workspace. */
export const newFolder = z.object({
    name: typedItemName,
    parentId: folderId.nullish(),
    workspaceId: id.nullish(),
    encrypted: z.boolean().default(false),
    onConflict: z.enum(['refuse', 'keepBoth', 'reuse']).default('refuse'),
});

/** `workspaceId` moves a folder to the top of that workspace. */
export const itemChanges = z.object({
    name: typedItemName.optional(),
    folderId: folderId.optional(),
    workspaceId: id.optional(),
    onConflict: z.enum(['refuse', 'keepBoth']).default('refuse'),
});

const driveItem = z.object({
    id,
    kind: z.enum(['file', 'folder']),
    name: z.string(),
    ownerId: id,
    workspaceId: id.nullable(),
    folderId: id.nullable(),
    mime: z.string().nullable(),
    size: z.number().nullable(),
    versionId: id.nullable(),
    labelIds: z.array(id),
    publicToken: z.string().nullable(),
    /** In an encrypted folder and on it: the folder that has the keyring. */
    keyFolderId: id.nullable(),
    /** Of a folder in a listing: how many items lie directly in it, and how many of those are folders. */
    itemCount: z.int().optional(),
    folderCount: z.int().optional(),
    updatedAt: z.iso.datetime(),
    right,
    /** Whether the user may rename, move and delete it. */
    movable: z.boolean(),
});

export const placedItem = driveItem.extend({
    parentId: id.nullable(),
    workspaceName: z.string().nullable(),
    publicUrl: z.url().nullable(),
    /** From the highest folder that the user may read down to this folder, or to this file's. */
    path: z.array(z.object({id, name: z.string()})),
});

export const foundItem = driveItem.extend({folderName: z.string().nullable()});
export const trashedItem = foundItem.extend({deletedAt: z.iso.datetime(), expiresAt: z.iso.datetime()});

/** With `removedIds`, the answer holds only what changed since the token that was sent. */
export const folderListing = pageOf(driveItem).extend({syncToken: z.string(), removedIds: z.array(id).optional()});

export const fileVersion = z.object({id, size: z.number(), savedAt: z.iso.datetime(), current: z.boolean()});
