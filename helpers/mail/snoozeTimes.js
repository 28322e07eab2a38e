const MORNING = 8;
const EVENING = 18;
const [SATURDAY, MONDAY] = [6, 1];

/** The usual times to snooze until, by the device's clock: `[{name, date}]`, soonest first and no time twice. */
export function snoozeTimes(now = new Date()) {
    const at = (daysAhead, hour) => new Date(now.getFullYear(), now.getMonth(), now.getDate() + daysAhead, hour);
    const daysUntil = (weekday) => (weekday - now.getDay() + 7) % 7 || 7;
    const times = [
        now.getHours() < EVENING - 1 && {name: 'evening', date: at(0, EVENING)},
        {name: 'tomorrow', date: at(1, MORNING)},
        daysUntil(SATURDAY) > 1 && daysUntil(SATURDAY) < 6 && {name: 'weekend', date: at(daysUntil(SATURDAY), MORNING)},
        daysUntil(MONDAY) > 1 && {name: 'nextWeek', date: at(daysUntil(MONDAY), MORNING)},
    ];
    return times.filter(Boolean);
}
