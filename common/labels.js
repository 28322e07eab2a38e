import * as z from 'zod';
import {color, id, name} from './schemas.js';

export const labelScope = z.enum(['mail', 'drive', 'contact']);
export const labelFields = z.object({name, color});

/** `resourceId` is the mailbox, drive folder or book it is for; without one it is the user's own. */
export const newLabel = z.object({name, color: color.optional(), scope: labelScope, resourceId: id.optional()});

export const label = z.object({
    id,
    ownerId: id,
    workspaceId: id.nullable(),
    scope: labelScope,
    name: z.string(),
    color: z.string(),
    editable: z.boolean(),
});
