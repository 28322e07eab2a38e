// A notice is what someone is to be told of a meeting: `{news, text, isWhole}`. `text` is an iTIP message
// (RFC 5546), about the whole event or only some of its occurrences.
import {newCalendar} from '../../../common/calendar/component.js';
import {ownOccurrence} from '../../../common/calendar/occurrences.js';
import {parseSeries} from '../../../common/calendar/series.js';
import {buildMessage} from '../../../common/mime/build.js';
import {splitAddress} from '../../../common/addresses.js';
import {wordingFor} from '../../texts.js';
import {describeOccurrence} from '../wording.js';
import {stampOf} from './versions.js';

/** The SEQUENCE that attendees last got with the whole series, where ours has risen since. */
export const INVITED_SEQUENCE = 'X-LETTERLOCK-INVITED-SEQUENCE';
/** On an ATTENDEE, the DTSTAMP of the reply that gave their answer. */
export const REPLY_STAMP = 'x-letterlock-reply-stamp';

const OWN_PARAMS = ['schedule-agent', 'schedule-status', 'schedule-force-send', REPLY_STAMP];

const METHODS = {
    invitation: 'REQUEST',
    update: 'REQUEST',
    cancellation: 'CANCEL',
    accepted: 'REPLY',
    declined: 'REPLY',
    tentative: 'REPLY',
};

function withoutOwnParams(line) {
    const own = OWN_PARAMS.filter((name) => line.params[name]);
    return own.length > 0 ? line.withParams(Object.fromEntries(own.map((name) => [name, null]))) : line;
}

/** @param {Component[]} components copies of those of the series that the notice is about */
export function makeNotice(news, series, components, now) {
    for (const component of components) {
        component.children = component.children.filter(({name}) => name !== 'VALARM');
        component.remove(INVITED_SEQUENCE).set('DTSTAMP', stampOf(now));
        component.update('ATTENDEE', withoutOwnParams).update('ORGANIZER', withoutOwnParams);
    }
    const calendar = newCalendar([...series.calendar.childrenNamed('VTIMEZONE'), ...components]);
    const isWhole = !components[0].first('RECURRENCE-ID');
    return {news, text: calendar.add('METHOD', METHODS[news]).toString(), isWhole};
}

/** A waiting notice as iMIP mail (RFC 6047). The same notice always gives the same bytes. */
export function noticeAsMail({id, news, text, from, date, locale}, to) {
    const wording = wordingFor(locale);
    const series = parseSeries(text);
    const {line, body} = describeOccurrence(ownOccurrence(series.instances[0]), wording);
    const deed = wording.t(`meeting.${news}.${series.repeat ? 'repeatingDeed' : 'deed'}`, {
        name: from.name || from.address,
    });
    return buildMessage({
        from,
        to: [to],
        date: new Date(date),
        messageId: `${id}@${splitAddress(from.address).domain}`,
        subject: wording.t(`meeting.${news}.subject`, {event: line}),
        text: `${deed}\n\n${body}\n`,
        calendar: {method: METHODS[news], text},
    });
}
