import {KB, MB, SECOND} from '../units.js';

/** One event with all its changed occurrences. Years of a large meeting's exceptions stay below this. */
export const MAX_EVENT_BYTES = 2 * MB;
/** An imported .ics file, which is read whole: decades of a busy calendar. */
export const MAX_CALENDAR_FILE_BYTES = 50 * MB;
export const MAX_IMPORTED_EVENTS = 200_000;
/** Components inside one another. A calendar, an event, its alarm and that alarm's place make four. */
export const MAX_COMPONENT_DEPTH = 8;
/** Calendars of one user or workspace; they are always listed whole. */
export const MAX_CALENDARS = 200;
/** People invited to one meeting: a whole mailing list. */
export const MAX_ATTENDEES = 500;
/** A title or location typed in the app. */
export const MAX_EVENT_LINE_LENGTH = 1000;
/** A description typed in the app: some twenty pages. */
export const MAX_EVENT_DESCRIPTION_LENGTH = 64 * KB;
/** The earliest reminder is a year before its event. */
export const MAX_REMINDER_MINUTES = 366 * 24 * 60;
/** A rule may repeat every half hour for ever. A denser one must end within MAX_DENSE_REPEATS. */
export const MAX_REPEATS_PER_DAY = 48;
export const MAX_DENSE_REPEATS = 10_000;
/** A rule with a higher COUNT, which once a day is over 80 years, is followed as if it had no end. */
export const MAX_COUNTED_REPEATS = 30_000;
/** Repeat rules of one event. RFC 5545 advises one. */
export const MAX_RULES_PER_EVENT = 4;
/** Rules are followed up to the end of this year, which bounds the search in one that never matches. */
export const LAST_REPEAT_YEAR = 2200;
/** Time zones of one event with its changed occurrences, each of which may have to be worked out. */
export const MAX_ZONES_PER_EVENT = 20;
/** Periods in a time zone that a file defines. London's whole history has about 250. */
export const MAX_ZONE_OBSERVANCES = 1000;
/** Years that the rules of such a zone cover between them. Exchange's two rules begin in 1601. */
export const MAX_ZONE_RULE_YEARS = 5000;
/** One page of occurrences, by number, by size and by the time spent searching. A busy team's month fits in one. */
export const OCCURRENCES_PER_PAGE = 20_000;
export const OCCURRENCE_PAGE_BYTES = 16 * MB;
export const OCCURRENCE_PAGE_TIME = 2 * SECOND;
/** Occurrences of one event that a CalDAV client may have spelled out: a daily one for 27 years. */
export const MAX_EXPANDED_OCCURRENCES = 10_000;
/** Calendar parts of one mail that are acted on. A booking of a journey has one for each leg. */
export const MAX_INVITATIONS_PER_MAIL = 10;
/** Tests in one CalDAV query, each of which may read every event. Clients send a handful. */
export const MAX_EVENT_FILTER_TESTS = 100;
/** Occurrences behind one answer about free and busy time: two years of a very full calendar. */
export const MAX_BUSY_PERIODS = 100_000;
/** Reminders of one account that a phone schedules ahead. iOS keeps the 64 soonest of an app. */
export const SCHEDULED_REMINDERS = 50;
/** All the mail that one change to a meeting causes: 500 attendees, each sent a long series that lists them all. */
export const MAX_MEETING_MAIL_BYTES = 128 * MB;
