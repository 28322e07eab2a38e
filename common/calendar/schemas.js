import * as z from 'zod';
import {isEmailAddress} from '../addresses.js';
import {
    MAX_ATTENDEES,
    MAX_EVENT_BYTES,
    MAX_EVENT_DESCRIPTION_LENGTH,
    MAX_EVENT_LINE_LENGTH,
    MAX_REMINDER_MINUTES,
} from '../limits.js';
import {color, id, name, right} from '../schemas.js';
import {parseTime} from './times.js';
import {namedZone} from './zones.js';

const time = z.string().refine(parseTime, 'time_invalid').describe('An instant, a date, or a time without a zone');
const timeZone = z.string().max(100).refine(namedZone, 'zone_unknown');
const line = z.string().trim().max(MAX_EVENT_LINE_LENGTH, 'event_text_too_long');
const email = z.string().trim().toLowerCase().refine(isEmailAddress, 'attendee_invalid');
const answer = z.enum(['accepted', 'declined', 'tentative']);
const status = z.enum(['needsAction', ...answer.options]);

export const calendarFields = z.object({
    name,
    color,
    timeZone: timeZone.describe('Where all-day events and times without a zone take place'),
});
export const newCalendar = calendarFields.partial().extend({name, workspaceId: id.nullish()});

export const calendar = z.object({
    id,
    ownerId: id,
    workspaceId: id.nullable(),
    name: z.string(),
    color: z.string(),
    timeZone: z.string().nullable(),
    personal: z.boolean(),
    right,
    publicToken: z.string().nullable(),
    publicUrl: z.string().nullable(),
    feedUrl: z.string().nullable(),
});

export const eventFields = z.object({
    calendarId: id,
    title: line,
    start: time,
    end: time.describe('For an all-day event, the day after its last'),
    timeZone: timeZone.nullable(),
    repeat: z
        .string()
        .max(MAX_EVENT_LINE_LENGTH)
        .regex(/^[\w=;,+-]*FREQ=[\w=;,+-]+$/i, 'repeat_invalid')
        .nullable()
        .describe('An RRULE such as FREQ=WEEKLY;BYDAY=MO'),
    location: line.nullable(),
    description: z.string().trim().max(MAX_EVENT_DESCRIPTION_LENGTH, 'event_text_too_long'),
    private: z.boolean().describe('Shown only as "Busy" when the calendar is published'),
    attendees: z
        .array(
            z.preprocess(
                (given) => (typeof given === 'string' ? {email: given} : given),
                z.object({email, name: line.nullish()}),
            ),
        )
        // The organiser may be listed as well.
        .max(MAX_ATTENDEES + 1, 'too_many_attendees'),
    reminderMinutes: z.int().min(-MAX_REMINDER_MINUTES).max(MAX_REMINDER_MINUTES, 'reminder_too_early').nullable(),
});

export const newEvent = eventFields.partial().extend({
    start: time,
    id: id.optional().describe('Chosen by the client, so that a repeated request makes one event'),
});

export const occurrenceChoice = z.object({recurrenceId: time.nullish()});

const scoped = (schema) =>
    schema
        .extend({
            scope: z.enum(['this', 'following', 'all']).optional().describe('"this" with a recurrenceId, else "all"'),
        })
        .refine(({scope = 'all', recurrenceId}) => scope === 'all' || recurrenceId, {
            message: 'occurrence_missing',
            path: ['recurrenceId'],
        })
        .transform((request) => ({scope: request.recurrenceId ? 'this' : 'all', ...request}));

export const eventRemoval = scoped(occurrenceChoice);
export const eventChanges = scoped(
    eventFields
        .partial()
        .extend(occurrenceChoice.shape)
        .extend({
            etag: z.string().optional().describe('Refuses the change if the event is no longer this version'),
        }),
);
export const eventAnswer = occurrenceChoice.extend({status: answer});

const eventDetails = z.object({
    id,
    calendarId: id,
    uid: z.string(),
    etag: z.string(),
    title: z.string(),
    allDay: z.boolean(),
    timeZone: z.string().nullable(),
    repeat: z.string().nullable(),
    location: z.string().nullable(),
    description: z.string(),
    private: z.boolean(),
    organizer: z.string().nullable(),
    organizerName: z.string().nullable(),
    attendees: z.array(z.object({email: z.string(), name: z.string().nullable(), status})),
    myStatus: status.nullable().describe('Null unless someone else invited me'),
    reminderMinutes: z.int().nullable(),
});

export const event = eventDetails.extend({
    start: time,
    end: time,
    recurrenceId: time.nullable().describe('Names this occurrence of a repeating event'),
    reminderSentAt: z.string().nullable(),
});

export const eventWithDelivery = event.extend({
    sequence: z.int(),
    cancelled: z.boolean(),
    undelivered: z.array(z.object({email: z.string(), reason: z.string()})),
});

export const comingReminder = event
    .pick({id: true, title: true, location: true, allDay: true, start: true, end: true, recurrenceId: true})
    .extend({dueAt: z.string()});

// In a query string, the plus of an offset that was not escaped arrives as a space.
const edge = z
    .string()
    .transform((text) => text.trim().replace(' ', '+'))
    .pipe(time);
export const eventRange = z.object({
    calendarId: id.optional().describe('Without it, every calendar that I may read'),
    from: edge.optional(),
    to: edge.optional(),
    cursor: z.string().max(200).optional(),
});

export const agenda = z.object({
    events: z.array(eventDetails),
    occurrences: z
        .array(z.tuple([z.int(), time, time, time.nullable()]))
        .describe('Index into events, start, end, recurrenceId'),
    nextCursor: z.string().nullable(),
});

export const receivedInvitation = z.object({
    text: z.string().max(MAX_EVENT_BYTES, 'event_too_large').describe("The message's text/calendar part"),
    from: z.string().trim().toLowerCase().describe("The message's sender"),
    status: answer.optional(),
});

export const calendarImportReport = z.object({
    added: z.int(),
    updated: z.int(),
    duplicates: z.int(),
    skipped: z.array(z.object({name: z.string(), reason: z.string(), message: z.string()})),
});
