import sql from 'sql-template-tag';
import {nameFault, numberedName} from '../../common/drive/names.js';
import {conflict, invalid} from '../../common/errors.js';
import {MAX_FILE_NAME_LENGTH} from '../../common/limits.js';
import {slotOf} from './items.js';

const NAMES_TRIED_AT_ONCE = 100;

export const nameTaken = () => conflict('file_name_taken', 'This folder already has something with this name.');

export function checkName(name) {
    const fault = nameFault(name);
    if (fault) throw invalid(fault, `A name has 1 to ${MAX_FILE_NAME_LENGTH} characters, and no slash.`);
}

/** The item's name if that is free in the folder, or else the first free one with a number. */
export async function freeName(ctx, folderId, {name, isFolder}) {
    for (let first = 1; ; first += NAMES_TRIED_AT_ONCE) {
        const numbers = Array.from({length: NAMES_TRIED_AT_ONCE}, (_, at) => first + at);
        const names = numbers.map((number) => (number === 1 ? name : numberedName(name, number, isFolder)));
        const slots = names.map((each) => slotOf(folderId, each));
        const taken = await ctx.db.column(sql`select name from drive_items where slot = any(${slots})`);
        const free = names.find((each) => !taken.includes(each));
        if (free) return free;
    }
}
