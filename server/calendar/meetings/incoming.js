// Invitations, updates, cancellations and answers that come by mail.
import sql from 'sql-template-tag';
import {readItip} from '../../../common/calendar/itip.js';
import {addressOf, setStatus, speaksFor, withStatus} from '../../../common/calendar/people.js';
import {draftOf, parseSeries, readSeries} from '../../../common/calendar/series.js';
import {conflict, forbidden, invalid, Refusal} from '../../../common/errors.js';
import {overrideAt} from '../../../common/calendar/exceptions.js';
import {MAX_EVENT_BYTES, MAX_INVITATIONS_PER_MAIL} from '../../../common/limits.js';
import {findObject} from '../../objects/reading.js';
import {lockCollection} from '../../objects/writing.js';
import {transact} from '../../storage/database.js';
import {tellUser} from '../../storage/feed.js';
import {personalCalendarOf} from '../calendars.js';
import {scheduleTagOf, storeEvent} from '../writing.js';
import {noticesToOrganizer, withCancellation, withRequest} from './attendee.js';
import {noteUnsent} from './delivery.js';
import {withReply} from './organizer.js';
import {invitedAddress, isAmong, participantOf} from './scheduling.js';
import {alignedWith, counterpartIn} from './versions.js';

/** Where the user keeps the event with this UID: in their own calendars first, then in shared ones they may write. */
export function findCopies(ctx, userId, uid) {
    return ctx.db.rows(sql`
        select r.id, r.owner_user_id, r.workspace_id, o.id as event_id,
            exists (select from meeting_participants where event_id = o.id and role = 'attendee') as invites
        from (
            select * from resources where owner_user_id = ${userId} and kind = 'calendar'
            union all
            select shared.* from memberships m join resources shared using (workspace_id)
            where m.user_id = ${userId} and shared.kind = 'calendar' and right_level(${userId}, shared.id) >= 2
        ) r join objects o on o.collection_id::text || o.uid = r.id::text || ${uid}
        order by r.workspace_id is not null, r.created_at`);
}

async function lockCopy(ctx, calendar, uid) {
    await lockCollection(ctx, calendar);
    const object = await findObject(ctx, calendar, {uid});
    return {calendar, object, stored: object && parseSeries(object.text)};
}

async function takeReply(ctx, user, reply, sender) {
    for (const calendar of await findCopies(ctx, user.id, reply.uid)) {
        const {object, stored} = await lockCopy(ctx, calendar, reply.uid);
        if (!user.addresses.includes(stored?.organizer)) continue;
        const series = readSeries(withReply(stored, alignedWith(stored, reply), sender));
        await storeEvent(ctx, user.id, calendar, {series, scheduleTag: scheduleTagOf(object)});
    }
}

/** The attendee's copy, and the calendar that holds it or would. The one that an organiser invites from is not it. */
async function attendeeCopy(ctx, user, uid) {
    const copies = await findCopies(ctx, user.id, uid);
    const calendar =
        copies.find((copy) => !(copy.workspaceId && copy.invites)) ?? (await personalCalendarOf(ctx, user.id));
    return lockCopy(ctx, calendar, uid);
}

const comesFromOrganizer = (sender, series, stored) =>
    speaksFor(sender, series.organizer) && series.organizer === (stored ?? series).organizer;

/** The address by which the user answers. Answers that the sender gives for their others are struck out. */
function settleAddress(series, {addresses}) {
    // Someone invited through a mailing list is not named in the event.
    const address = invitedAddress(series, addresses) ?? addresses[0];
    const isAlias = (line) => addressOf(line) !== address && isAmong(addresses, addressOf(line));
    for (const {component} of series.instances) {
        component.update('ATTENDEE', (line) => (isAlias(line) ? withStatus(line, 'needsAction') : line));
    }
    return address;
}

const MERGES = {REQUEST: withRequest, CANCEL: withCancellation};

/** @param {{mayAdd: boolean}} options whether an event that is not in the calendar may enter it */
async function takeMessage(ctx, user, {method, series}, sender, {mayAdd}) {
    if (method === 'REPLY') return takeReply(ctx, user, series, sender);
    if (!MERGES[method] || user.addresses.includes(series.organizer)) return;
    const {calendar, stored} = await attendeeCopy(ctx, user, series.uid);
    if (!comesFromOrganizer(sender, series, stored) || !(stored || mayAdd)) return;

    const merged = readSeries(MERGES[method](stored, alignedWith(stored, series), settleAddress(series, user)));
    if (String(merged.calendar) === String(stored?.calendar)) return;
    const {object} = await storeEvent(ctx, user.id, calendar, {series: merged});
    if (method === 'REQUEST') tellUser(ctx, user.id, 'event:invite', {calendarId: calendar.id, eventId: object.id});
}

function readIfSound(text) {
    try {
        return readItip(text);
    } catch (error) {
        if (error instanceof Refusal) return [];
        throw error;
    }
}

/** In a mailbox that encrypts what arrives, nothing of an invitation is stored in the clear until it is accepted. */
export async function onMailArrived(ctx, {mailbox, from, spam, calendars}) {
    if (spam || !from || !mailbox.ownerUserId || calendars.length === 0) return;
    const user = await participantOf(ctx, mailbox.ownerUserId);
    // Google sends the same text twice, in line and attached.
    const texts = [...new Set(calendars.map(({text}) => text))].filter(({length}) => length <= MAX_EVENT_BYTES);
    for (const message of texts.slice(0, MAX_INVITATIONS_PER_MAIL).flatMap(readIfSound)) {
        await takeMessage(ctx, user, message, from, {mayAdd: !mailbox.encryptIncoming});
    }
}

async function answerInvitation(ctx, actor, user, message, {from, status}) {
    const {calendar, stored} = await attendeeCopy(ctx, user, message.series.uid);
    const series = alignedWith(stored, message.series);
    if (user.addresses.includes(series.organizer) || (stored && stored.organizer !== series.organizer)) {
        throw forbidden('not_invited', 'This invitation is not for you to answer.');
    }
    const address = settleAddress(series, user);
    // Someone may take up an invitation that was passed on to them, but that mail changes no event that they have.
    const isNews = !stored || comesFromOrganizer(from, series, stored);
    const before = isNews ? readSeries(withRequest(stored, series, address)) : stored;

    const draft = draftOf(before);
    const asked = series.instances.flatMap((instance) => counterpartIn(draft, instance) ?? []);
    if (asked.every(({instance}) => instance.cancelled)) throw conflict('event_cancelled', 'This event was cancelled.');
    const components = series.master
        ? draft.instances.map(({component}) => component)
        : asked.map(({key}) => overrideAt(draft, key));
    for (const component of components) setStatus(component, address, status);

    const after = readSeries(draft.calendar);
    const saved = stored || status !== 'declined' ? await storeEvent(ctx, user.id, calendar, {series: after}) : null;
    const notices = noticesToOrganizer(before, after, address, ctx.clock.now());
    await noteUnsent(ctx, actor, saved?.object.id ?? null, [{sender: user, address, organizes: false, notices}]);
}

/** Acts on a message that the app has opened, and the server may be unable to read; with `status`, answers it. */
export function actOnMessage(ctx, actor, {text, from, status}) {
    const message = readItip(text);
    if (status && (message.method !== 'REQUEST' || !message.series.organizer)) {
        throw invalid('not_invited', 'This is not an invitation.');
    }
    return transact(ctx, async (ctx) => {
        const user = await participantOf(ctx, actor.id);
        if (status) await answerInvitation(ctx, actor, user, message, {from, status});
        else await takeMessage(ctx, user, message, from, {mayAdd: false});
    });
}
