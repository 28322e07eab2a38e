import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {DAY, HOUR} from '../../../common/units.js';
import {itemsOf, touches} from '../../../helpers/calendar/agenda.js';
import {
    firstDayOfPage,
    pageOf,
    spellDay,
    startOfMonth,
    turn,
    weekOf,
    weeksOfMonth,
} from '../../../helpers/calendar/days.js';
import {changesIn, toForm} from '../../../helpers/calendar/eventForm.js';
import {layOutBars, layOutDay} from '../../../helpers/calendar/layout.js';
import {toChoices, toRule, usualRules} from '../../../helpers/calendar/repeatChoices.js';

process.env.TZ = 'America/Los_Angeles';

const check = (property) => fc.assert(property, {seed: 7});
const spans = (unit, most) =>
    fc
        .array(fc.tuple(fc.integer({min: -4, max: most}), fc.nat(9)), {maxLength: 25})
        .map((pairs) =>
            pairs.map(([at, length]) => ({from: at * unit, to: (at + length) * unit})).sort((a, b) => a.from - b.from),
        );
const everyPair = (list, holds) => list.every((one, at) => list.slice(at + 1).every((other) => holds(one, other)));

test("a day's blocks never cover one another, and each item is drawn or counted", () => {
    const apart = (a, b) => a.bottom <= b.top || a.left + a.width <= b.left + 1e-9;
    check(
        fc.property(spans(HOUR / 2, 50), fc.integer({min: 2, max: 5}), (items, columns) => {
            const blocks = layOutDay(items, 0, columns);
            assert.ok(everyPair(blocks, (a, b) => apart(a, b) || apart(b, a)));
            assert.equal(
                blocks.reduce((sum, {hidden = 1}) => sum + hidden, 0),
                items.filter((item) => touches(item, 0)).length,
            );
        }),
    );
});

test("a week's bars never cover one another or a count, and each day accounts for all its items", () => {
    const days = weekOf(0, 4);
    check(
        fc.property(spans(DAY / 2, 15), fc.integer({min: 1, max: 4}), (items, lanes) => {
            const {bars, hidden} = layOutBars(items, days, lanes);
            for (const [place, day] of days.entries()) {
                const used = bars.filter(({first, last}) => first <= place && place <= last).map(({lane}) => lane);
                assert.equal(used.length + hidden[place], items.filter((item) => touches(item, day)).length);
                assert.ok(everyPair(hidden[place] ? [...used, lanes - 1] : used, (a, b) => a !== b));
            }
        }),
    );
});

test('a month has the weeks that it needs, and turning from the 31st lands in the next one', () => {
    const firstDays = (weekday) =>
        weeksOfMonth(Date.UTC(2027, 1, 9), weekday).map(([first]) => spellDay(first).slice(5));
    assert.deepEqual(firstDays(1), ['02-01', '02-08', '02-15', '02-22']);
    assert.deepEqual(firstDays(0), ['01-31', '02-07', '02-14', '02-21', '02-28']);
    assert.equal(spellDay(turn('month', Date.UTC(2027, 0, 31), 1)), '2027-02-28');
});

test('instants move to the local clock, dates do not, and a meeting in two calendars shows once', () => {
    const meeting = {uid: 'm', organizer: 'ada@letterlock.test'};
    const events = [
        {calendarId: 'team', ...meeting},
        {calendarId: 'own', ...meeting},
        {calendarId: 'own', allDay: true},
        {calendarId: 'hidden'},
    ];
    const times = ({allDay}) =>
        allDay ? ['2027-03-01', '2027-03-02'] : ['2027-03-02T02:00:00Z', '2027-03-02T03:00:00Z'];
    const items = itemsOf(
        [{events, occurrences: events.map((event, at) => [at, ...times(event), null])}],
        [{id: 'own'}, {id: 'team'}],
    );
    assert.deepEqual(
        items.map(({event, from}) => [event.calendarId, from]),
        [
            ['own', Date.UTC(2027, 2, 1)],
            ['own', Date.UTC(2027, 2, 1, 18)],
        ],
    );
});

test('the editor sends only what was changed', () => {
    const event = {
        title: 'A',
        description: '',
        location: null,
        attendees: [],
        allDay: false,
        timeZone: 'Europe/Paris',
        start: '2027-03-01T08:00:00Z',
        end: '2027-03-01T09:00:00Z',
        repeat: 'FREQ=WEEKLY;BYDAY=MO',
    };
    const form = toForm(event);
    assert.deepEqual(changesIn({...form, title: 'B'}, event), {title: 'B'});
    assert.deepEqual(changesIn({...form, allDay: true}, event), {start: '2027-03-01', end: '2027-03-02'});
    assert.deepEqual(changesIn({...form, timeZone: 'UTC'}, event), {
        timeZone: 'UTC',
        start: '2027-03-01T09:00:00Z',
        end: '2027-03-01T10:00:00Z',
    });
    const nextDay = {...form, start: form.start + DAY, end: form.end + DAY, repeat: 'FREQ=WEEKLY;BYDAY=TU'};
    assert.deepEqual(Object.keys(changesIn(nextDay, event)), ['start', 'end']);

    const imported = {...event, timeZone: 'UTC', repeat: null};
    assert.equal(changesIn({...toForm(imported), repeat: 'FREQ=DAILY'}, imported).timeZone, 'America/Los_Angeles');
});

test("the editor's rules read back as the same choices, and richer ones are marked", () => {
    check(
        fc.property(fc.integer({min: 20_000, max: 22_000}), (day) => {
            for (const rule of usualRules(day * DAY)) {
                const choices = toChoices(rule, day * DAY);
                assert.deepEqual([toRule(choices, day * DAY), choices.isPartial], [rule, false]);
            }
        }),
    );
    assert.ok(
        ['FREQ=HOURLY', 'FREQ=YEARLY;BYMONTH=5;BYDAY=2SU', 'FREQ=MONTHLY;BYMONTHDAY=1,15'].every(
            (rule) => toChoices(rule, 0).isPartial,
        ),
    );
});

test('a page begins with the period of its day, and a turn leads to the next number', () => {
    fc.assert(
        fc.property(fc.integer({min: -40_000, max: 40_000}), fc.integer({min: 0, max: 6}), (number, firstWeekday) => {
            const day = number * DAY;
            const firsts = {day, week: weekOf(day, firstWeekday)[0], month: startOfMonth(day)};
            for (const [view, first] of Object.entries(firsts)) {
                const page = pageOf(view, day, firstWeekday);
                assert.equal(firstDayOfPage(view, page, firstWeekday), first);
                assert.equal(pageOf(view, turn(view, day, 1), firstWeekday) - page, 1);
            }
        }),
    );
});
