// A calendar is a collection of objects (see objects/collections.js) with a colour, a zone and perhaps a public link.
import sql from 'sql-template-tag';
import {forbidden, invalid} from '../../common/errors.js';
import {PALETTE} from '../../common/palette.js';
import {MAX_CALENDARS} from '../../common/limits.js';
import {createObjectCollection, listCollections, openCollection} from '../objects/collections.js';
import {transact} from '../storage/database.js';
import {announceResource, deleteResource, renameResource} from '../workspaces/resources.js';
import {replanCalendar} from './reminders/planning.js';

export const PERSONAL_SLUG = 'personal';

export const openCalendar = (ctx, actor, id, needed) => openCollection(ctx, actor, 'calendar', id, needed);

/** For work that no signed-in user asks for, such as an invitation that arrives. */
export function personalCalendarOf(ctx, userId) {
    return ctx.db.row(sql`
        select r.id, r.owner_user_id, r.workspace_id from resources r join object_collections o using (id)
        where r.owner_user_id = ${userId} and r.kind = 'calendar' and o.personal`);
}

/** The collections with their `color`, `timeZone` and `publicToken`. */
export async function withSettings(ctx, collections) {
    const rows = await ctx.db.rows(sql`select * from calendars where id = any(${collections.map(({id}) => id)})`);
    return collections.map((collection) => ({...collection, ...rows.find(({id}) => id === collection.id)}));
}

export function publicLinks(ctx, publicToken) {
    const publicUrl = publicToken && `${ctx.settings.publicUrl}/published/${publicToken}`;
    return {publicToken, publicUrl, feedUrl: publicUrl && `${publicUrl}.ics`};
}

function present(ctx, {id, ownerUserId, workspaceId, name, color, timeZone, personal, right, publicToken}) {
    const links = publicLinks(ctx, publicToken);
    return {id, ownerId: ownerUserId ?? workspaceId, workspaceId, name, color, timeZone, personal, right, ...links};
}

export async function listCalendars(ctx, actor) {
    const calendars = await withSettings(ctx, await listCollections(ctx, actor, 'calendar'));
    return calendars.map((calendar) => present(ctx, calendar));
}

export async function getCalendar(ctx, actor, id) {
    const [calendar] = await withSettings(ctx, [await openCalendar(ctx, actor, id, 'read')]);
    return present(ctx, calendar);
}

export function createCalendar(ctx, actor, {color, timeZone = null, kinds = null, ...fields}) {
    return transact(ctx, async (ctx) => {
        const {id, ownerUserId, workspaceId} = await createObjectCollection(ctx, actor, {...fields, kind: 'calendar'});
        const count = await ctx.db.value(sql`
            select count(*) from resources
            where kind = 'calendar' and (owner_user_id = ${ownerUserId} or workspace_id = ${workspaceId})`);
        if (count > MAX_CALENDARS) {
            throw invalid('too_many_calendars', `There can be at most ${MAX_CALENDARS} calendars. Delete some first.`);
        }
        await ctx.db.run(sql`
            insert into calendars (id, color, time_zone, kinds)
            values (${id}, ${color ?? PALETTE[(count - 1) % PALETTE.length]}, ${timeZone}, ${kinds})`);
        return getCalendar(ctx, actor, id);
    });
}

export function updateCalendar(ctx, actor, id, {name, color = null, timeZone = null}) {
    return transact(ctx, async (ctx) => {
        const calendar = await openCalendar(ctx, actor, id, 'manage');
        if (name) await renameResource(ctx, id, name);
        await ctx.db.run(sql`
            update calendars set color = coalesce(${color}, color), time_zone = coalesce(${timeZone}, time_zone)
            where id = ${id}`);
        if (timeZone) await replanCalendar(ctx, calendar);
        announceResource(ctx, calendar);
        return getCalendar(ctx, actor, id);
    });
}

/** Gives a calendar that has no zone yet the one in which someone first writes to it. */
export async function adoptZone(ctx, calendar, timeZone) {
    if (!timeZone || timeZone === 'UTC') return;
    const adopted = await ctx.db.run(sql`
        update calendars set time_zone = ${timeZone} where id = ${calendar.id} and time_zone is null`);
    if (!adopted) return;
    await replanCalendar(ctx, calendar);
    announceResource(ctx, calendar);
}

/** Nobody is mailed: deleting a calendar is tidying up, often after a move to another one, and calls nothing off. */
export async function deleteCalendar(ctx, actor, id) {
    const {personal} = await openCalendar(ctx, actor, id, 'manage');
    if (personal) throw forbidden('personal_calendar', 'Your personal calendar takes invitations, so it must stay.');
    await deleteResource(ctx, id);
}
