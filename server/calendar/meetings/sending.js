import sql from 'sql-template-tag';
import {readSeries} from '../../../common/calendar/series.js';
import {Refusal} from '../../../common/errors.js';
import {countRecipients} from '../../mail/sending/dailyLimit.js';
import {nextAttemptAt, sendThroughRelay} from '../../mail/sending/relay.js';
import {transact} from '../../storage/database.js';
import {wakeWork} from '../../storage/timedWork.js';
import {sendDue} from '../dueMail.js';
import {lockEvent, scheduleTagOf, storeEvent} from '../writing.js';
import {MEETING_MAIL} from './delivery.js';
import {noticeAsMail} from './notices.js';
import {SCHEDULE_STATUS, setScheduleStatus} from './scheduleStatus.js';

/** Notes it in the organiser's copy of the event that the participants share, unless that has no room or is gone. */
async function showStatus(ctx, participants, status) {
    const guests = participants.filter(({role}) => role === 'attendee');
    if (guests.length === 0) return;
    const [{eventId, senderId}] = guests;
    const addresses = guests.map(({address}) => address);
    await transact(ctx, async (ctx) => {
        const {calendar, object, series} = (await lockEvent(ctx, eventId)) ?? {};
        if (!object) return;
        setScheduleStatus(series, addresses, status);
        await storeEvent(ctx, senderId, calendar, {
            series: readSeries(series.calendar),
            scheduleTag: scheduleTagOf(object),
        });
    }).catch((error) => {
        if (!(error instanceof Refusal)) throw error;
    });
}

async function sendOldest(ctx, participant) {
    const {id, address, attempts} = participant;
    const [notice] = participant.unsent;
    const raw = noticeAsMail({...notice, id: `${notice.id}.${id}`}, address);
    const [{sent, reason}] = await sendThroughRelay(ctx, {from: notice.from.address, to: [address], raw});
    const retryAt = nextAttemptAt(ctx, attempts);
    const record = (outcome) =>
        ctx.db.run(
            sql`update meeting_participants set ${outcome} where id = ${id} and unsent->0->>'id' = ${notice.id}`,
        );

    if (sent) {
        const next = sql`case when jsonb_array_length(unsent) > 1 then ${ctx.clock.now()}::timestamptz end`;
        await record(sql`unsent = unsent - 0, attempts = 0, send_at = ${next}`);
    } else if (retryAt) {
        await record(sql`send_at = ${retryAt}`);
    } else if (await record(sql`send_at = null, attempts = 0, failure = ${reason}`)) {
        await showStatus(ctx, [participant], SCHEDULE_STATUS.failed);
    }
}

export async function sendMeetingMail(ctx) {
    await sendDue(ctx, sql`meeting_participants`, sendOldest);
    await ctx.db.run(sql`delete from meeting_participants where event_id is null and send_at is null`);
}

export async function retryUndelivered(ctx, actor, eventId) {
    const participants = await ctx.db.rows(sql`
        update meeting_participants p set failure = null, send_at = ${ctx.clock.now()} from users sender
        where p.event_id = ${eventId} and p.failure is not null and sender.id = p.sender_id and sender.active
        returning p.event_id, p.sender_id, p.address, p.role`);
    await countRecipients(ctx, actor.id, participants.length);
    await showStatus(ctx, participants, SCHEDULE_STATUS.sent);
    wakeWork(ctx, MEETING_MAIL);
}
