// What RFC 6638 adds to a calendar home. Invitations go straight into the calendar, so the inbox stays empty.
import {decodeCalendar} from '../../../common/calendar/decode.js';
import {PERSONAL_SLUG} from '../../calendar/calendars.js';
import {answerBusyRequest} from '../../calendar/freeBusy.js';
import {participantOf} from '../../calendar/meetings/scheduling.js';
import {scheduleTagOf} from '../../calendar/writing.js';
import {preconditionFailed} from '../errors.js';
import {homeHref} from '../paths.js';
import {escapeXml, href, tag, XML_TYPE, xmlDocument} from '../xml.js';

const inHome =
    (slug) =>
    ({actor}) =>
        href(`${homeHref('calendars', actor)}${slug}/`);

export const scheduleTag = (entry) => `"${scheduleTagOf(entry)}"`;

/** The request's precondition, with its If-Schedule-Tag-Match. */
export const withScheduleTag = (precondition, headers) => (current) => {
    precondition?.(current);
    const expected = headers['if-schedule-tag-match'];
    if (expected && !(current && expected.trim() === scheduleTag(current))) throw preconditionFailed();
};

export const principalProperties = {
    async 'C:calendar-user-address-set'({ctx, actor}) {
        const {addresses} = await participantOf(ctx, actor.id);
        const preferred = (address) => (address === actor.address ? {preferred: '1'} : undefined);
        return addresses.map((address) => tag('D:href', escapeXml(`mailto:${address}`), preferred(address))).join('');
    },
    'C:calendar-user-type': () => 'INDIVIDUAL',
    'C:schedule-inbox-URL': inHome('inbox'),
    'C:schedule-outbox-URL': inHome('outbox'),
};

async function askForBusyTime({ctx, actor, bytes}) {
    const answers = await answerBusyRequest(ctx, actor, decodeCalendar(bytes));
    const responses = answers.map(({recipient, text}) => {
        const status = tag('C:request-status', text ? '2.0;Success' : '3.8;No authority');
        return tag(
            'C:response',
            tag('C:recipient', href(recipient)) + status + (text ? tag('C:calendar-data', escapeXml(text)) : ''),
        );
    });
    return {mediaType: XML_TYPE, text: xmlDocument('C:schedule-response', responses.join(''))};
}

export const fixedCollections = {
    inbox: {
        type: 'C:schedule-inbox',
        privileges: ['C:schedule-deliver'],
        properties: {'C:schedule-default-calendar-URL': inHome(PERSONAL_SLUG)},
    },
    outbox: {type: 'C:schedule-outbox', privileges: ['C:schedule-send'], post: askForBusyTime},
};
