// An event's reminder is its first EMAIL alarm. Alarms of other kinds belong to the programs that set them.
import ICAL from 'ical.js';
import {MAX_REMINDER_MINUTES} from '../limits.js';
import {DAY, MINUTE, SECOND} from '../units.js';
import {Component} from './component.js';
import {addressOf} from './people.js';
import {parseTime} from './times.js';

const isReminder = (child) => child.name === 'VALARM' && child.keyword('ACTION') === 'EMAIL';

/** A duration as days on the calendar and exact milliseconds (RFC 5545 §3.3.6), or null. */
export function parseDuration(text) {
    try {
        const {weeks, days, hours, minutes, seconds, isNegative} = ICAL.Duration.fromString(text.trim().toUpperCase());
        const sign = isNegative ? -1 : 1;
        return {days: sign * (weeks * 7 + days), exact: sign * ((hours * 60 + minutes) * 60 + seconds) * SECOND};
    } catch {
        return null;
    }
}

function leadOf({value, params}, {from, to}) {
    const duration = parseDuration(value);
    if (!duration) return from - parseTime(value)?.wall;
    const anchor = params.related?.toUpperCase() === 'END' ? to : from;
    return from - (anchor + duration.days * DAY + duration.exact);
}

/** @returns {{minutes: number, addresses: string[]} | null} for an event that lasts over `span` */
export function readReminder(event, span) {
    const alarm = event.children.find(isReminder);
    const trigger = alarm?.first('TRIGGER');
    const minutes = trigger ? Math.round(leadOf(trigger, span) / MINUTE) : NaN;
    return Math.abs(minutes) <= MAX_REMINDER_MINUTES
        ? {minutes, addresses: alarm.all('ATTENDEE').map(addressOf)}
        : null;
}

export function setReminder(event, minutes, address) {
    if (minutes === null) {
        event.children = event.children.filter((child) => !isReminder(child));
        return;
    }
    if (!event.children.some(isReminder)) {
        event.children.push(
            new Component('VALARM').add('ACTION', 'EMAIL').add('SUMMARY', 'Reminder').add('DESCRIPTION', 'Reminder'),
        );
    }
    const trigger = ICAL.Duration.fromSeconds(-minutes * 60).toString();
    event.children.find(isReminder).set('TRIGGER', trigger).set('ATTENDEE', `mailto:${address}`);
}
