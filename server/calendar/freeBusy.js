import {Component, newCalendar, parseCalendar} from '../../common/calendar/component.js';
import {eachOccurrence, endInstant, startInstant} from '../../common/calendar/occurrences.js';
import {addressOf} from '../../common/calendar/people.js';
import {readTime} from '../../common/calendar/series.js';
import {momentOf} from '../../common/calendar/times.js';
import {forbidden, invalid} from '../../common/errors.js';
import {MAX_BUSY_PERIODS} from '../../common/limits.js';
import {listCollections} from '../objects/collections.js';
import {participantOf} from './meetings/scheduling.js';
import {stampOf} from './meetings/versions.js';
import {forEachEventNear, localZoneOf} from './timeline.js';

function busyType({component, fields}, addresses) {
    const answer = fields.attendees.find(({email}) => addresses.includes(email) && email !== fields.organizer)?.status;
    if (component.keyword('TRANSP') === 'TRANSPARENT' || answer === 'declined') return null;
    const isSure = component.keyword('STATUS') !== 'TENTATIVE' && (answer ?? 'accepted') === 'accepted';
    return isSure ? 'BUSY' : 'BUSY-TENTATIVE';
}

function merge(periods) {
    const lastOfType = {};
    return periods
        .sort((a, b) => a.from - b.from)
        .filter((period) => {
            const last = lastOfType[period.type];
            if (last?.to >= period.from) last.to = Math.max(last.to, period.to);
            else lastOfType[period.type] = period;
            return lastOfType[period.type] === period;
        });
}

/** A VFREEBUSY of the calendars, as the owner of `addresses` is bound by them. */
async function busyTimes(ctx, calendars, addresses, {from, to}) {
    const periods = [];
    for (const calendar of calendars) {
        const range = {from, to, localZone: await localZoneOf(ctx, calendar)};
        await forEachEventNear(ctx, calendar, range, ({series}) => {
            for (const occurrence of eachOccurrence(series, range)) {
                const [start, end] = [startInstant, endInstant].map((edge) => edge(occurrence, range.localZone));
                const period = {
                    type: busyType(occurrence.instance, addresses),
                    from: Math.max(from, start),
                    to: Math.min(to, end),
                };
                if (periods.push(period) > MAX_BUSY_PERIODS)
                    throw forbidden('range_too_long', 'Ask for a shorter range of time.');
            }
        });
    }
    const answer = new Component('VFREEBUSY')
        .add('DTSTAMP', stampOf(ctx.clock.now()))
        .add('DTSTART', stampOf(from))
        .add('DTEND', stampOf(to));
    for (const period of merge(periods.filter((period) => period.type && period.to > period.from))) {
        answer.add('FREEBUSY', `${stampOf(period.from)}/${stampOf(period.to)}`, {fbtype: period.type});
    }
    return answer;
}

export async function freeBusyOfCalendar(ctx, actor, calendar, range) {
    const {addresses} = await participantOf(ctx, actor.id);
    return String(newCalendar([await busyTimes(ctx, [calendar], addresses, range)]));
}

/**
 * Answers a client's question about its user and their attendees (RFC 6638 §5).
 * @returns {Promise<{recipient: string, text: string | null}[]>} no text for others: their calendars are private
 */
export async function answerBusyRequest(ctx, actor, requestText) {
    const calendar = parseCalendar(requestText);
    const [request] = calendar.childrenNamed('VFREEBUSY');
    if (!request?.first('DTSTART') || !request.first('DTEND')) {
        throw invalid('invalid_request', 'Send a VFREEBUSY with DTSTART and DTEND.');
    }
    const [from, to] = ['DTSTART', 'DTEND'].map((name) => momentOf(readTime(calendar, request.first(name))));
    const {addresses} = await participantOf(ctx, actor.id);
    const own = (await listCollections(ctx, actor, 'calendar')).filter(({workspaceId}) => !workspaceId);
    const self = request.all('ATTENDEE').find((attendee) => addresses.includes(addressOf(attendee)));

    const answer = await busyTimes(ctx, self ? own : [], addresses, {from, to});
    return request.all('ATTENDEE').map((attendee) => {
        if (attendee !== self) return {recipient: attendee.value, text: null};
        answer.properties.push(...request.all('UID'), ...request.all('ORGANIZER'), attendee);
        return {recipient: attendee.value, text: String(newCalendar([answer]).add('METHOD', 'REPLY'))};
    });
}
