// Who is told of a change to an event, whichever protocol made it (RFC 6638 §3.2).
import sql from 'sql-template-tag';
import {spanOf} from '../../../common/calendar/occurrences.js';
import {readSeries} from '../../../common/calendar/series.js';
import {keepVersions, noticesToOrganizer} from './attendee.js';
import {noticesToGuests, reviseMeeting} from './organizer.js';
import {SCHEDULE_STATUS, setScheduleStatus} from './scheduleStatus.js';

/** A user as they take part in meetings: `{id, name, addresses}`, with every address that they may send from. */
export function participantOf(ctx, userId) {
    return ctx.db.row(sql`
        select u.id, u.display_name as name, u.address || array(
            select a.address from (
                select id from resources where owner_user_id = u.id and kind = 'mailbox'
                union all
                select r.id from memberships m join resources r using (workspace_id)
                where m.user_id = u.id and r.kind = 'mailbox' and right_level(u.id, r.id) >= 2
            ) mailbox join addresses a on a.mailbox_id = mailbox.id
            where a.address <> u.address) as addresses
        from users u where u.id = ${userId}`);
}

/** Whether an address is one of these, with or without a +suffix. */
export const isAmong = (addresses, address) => addresses.includes(address.replace(/\+[^@]*/, ''));

/** The address by which someone else has invited the owner of `addresses`, if any. */
export function invitedAddress({organizer, instances}, addresses) {
    if (!organizer || addresses.includes(organizer)) return undefined;
    const isOwn = ({email}) => isAmong(addresses, email);
    return instances.find(({fields}) => fields.attendees.some(isOwn))?.fields.attendees.find(isOwn).email;
}

/** The answer of whoever has these addresses, or null unless someone else invited them. */
export function myStatusIn(series, {fields}, addresses) {
    const invited = invitedAddress(series, addresses);
    return invited ? (fields.attendees.find(({email}) => email === invited)?.status ?? 'needsAction') : null;
}

/** In a shared calendar, a colleague's change goes out from the organiser, since only their mail changes the event. */
async function organizingColleague(ctx, calendar, eventId, organizer) {
    if (!calendar.workspaceId || !eventId) return null;
    const userId = await ctx.db.value(sql`
        select u.id from meeting_participants p join users u on u.id = p.sender_id
        where p.event_id = ${eventId} and p.role = 'attendee' and u.active and right_level(u.id, ${calendar.id}) >= 2
        limit 1`);
    const colleague = userId && (await participantOf(ctx, userId));
    return colleague?.addresses.includes(organizer) ? colleague : null;
}

/** @returns {Promise<{organizes: boolean, sender, address, ownAddresses} | null>} as whom the actor acts on a meeting */
export async function partIn(ctx, actor, calendar, eventId, series) {
    if (!series.organizer) return null;
    const self = await participantOf(ctx, actor.id);
    const organizer = self.addresses.includes(series.organizer)
        ? self
        : await organizingColleague(ctx, calendar, eventId, series.organizer);
    const address = organizer ? series.organizer : invitedAddress(series, self.addresses);
    return address
        ? {organizes: Boolean(organizer), sender: organizer ?? self, address, ownAddresses: self.addresses}
        : null;
}

async function lettersAbout(ctx, actor, calendar, {eventId, before, after}) {
    const part = await partIn(ctx, actor, calendar, eventId, after ?? before);
    if (!part) return [];
    const now = ctx.clock.now();
    if (before && after) (part.organizes ? reviseMeeting : keepVersions)(before, after, part.ownAddresses);
    const notices = part.organizes
        ? noticesToGuests(before, after && readSeries(after.calendar), now)
        : noticesToOrganizer(before, after, part.address, now);
    const told = [...notices.keys()].filter((address) => notices.get(address).length > 0);
    if (after && part.organizes) setScheduleStatus(after, told, SCHEDULE_STATUS.sent);
    return [{...part, notices}];
}

/**
 * Works out the mail that a change calls for, and may revise the components of `after`.
 * @param {{eventId?: string, before: object | null, after: object | null}} change the event as a series
 * @returns {Promise<object[]>} letters, for `noteUnsent`
 */
export async function scheduleChange(ctx, actor, calendar, change) {
    const {before, after} = change;
    // A client that uploads or tidies up an old calendar must not mail years of attendees.
    if ([before, after].every((series) => !series || spanOf(series).to < ctx.clock.now())) return [];
    if (!before || !after || before.organizer === after.organizer) {
        return lettersAbout(ctx, actor, calendar, change);
    }
    return [
        ...(await lettersAbout(ctx, actor, calendar, {...change, after: null})),
        ...(await lettersAbout(ctx, actor, calendar, {before: null, after})),
    ];
}
