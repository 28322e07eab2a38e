// Rules are followed on the wall clock, by telling rrule-temporal that all is UTC. Zones are applied afterwards,
// so that those which only a file defines work like any other.
import {RRuleTemporal} from 'rrule-temporal';
import {invalid} from '../errors.js';
import {LAST_REPEAT_YEAR, MAX_COUNTED_REPEATS, MAX_DENSE_REPEATS, MAX_REPEATS_PER_DAY} from '../limits.js';
import {DAY} from '../units.js';
import {joinRule, splitRule} from './repeats.js';
import {formatIcalTime, parseTime, utcTime} from './times.js';
import {toWall, wallTime, yearOf} from './zones.js';

const REMEMBERED_REPEATS = 1500;
const EFFORT = {maxIterations: 40_000, maxCandidateEvaluations: 200_000};
const LEAP_DAY_GAP = 8;
const CLOCK_PARTS = [
    {frequency: 'HOURLY', by: 'BYHOUR', values: 24},
    {frequency: 'MINUTELY', by: 'BYMINUTE', values: 60},
    {frequency: 'SECONDLY', by: 'BYSECOND', values: 60},
];

const badRule = (text) => invalid('repeat_invalid', `The repeat rule "${text.slice(0, 100)}" is not valid.`);
const tooDense = (limit) => invalid('repeat_too_dense', `An event that repeats more than ${limit}.`);

/** The engine throws once it has spent its effort without a match, as on "every 30 February". */
function search(query) {
    try {
        return query().map((time) => time.epochMilliseconds);
    } catch {
        return [];
    }
}

function mostPerDay(parts) {
    const finest = CLOCK_PARTS.findIndex(({frequency}) => frequency === parts.FREQ);
    const choices = CLOCK_PARTS.map(({by, values}, index) => {
        if (parts[by]) return parts[by].split(',').length;
        if (index === finest) return values / (parts.INTERVAL ?? 1);
        return index < finest ? values : 1;
    });
    return choices.reduce((product, count) => product * count);
}

/** Whether it sifts every hour or less, which takes too long to go on with for centuries in the hope of a match. */
const isCostly = ({FREQ, ...parts}) =>
    CLOCK_PARTS.some(({frequency}) => frequency === FREQ) && Object.keys(parts).some((name) => name.startsWith('BY'));

export function lastAllowedWall(start, until) {
    if (until.isDate) return until.wall + DAY - 1;
    return until.zone && start.zone ? toWall(start.zone, until.wall) : until.wall;
}

export class Rule {
    #engine;
    #firstWall;
    #allWalls;
    #years = new Map();
    #remembered = 0;

    /** @param {{withStart?: boolean}} options whether `start` is an occurrence even if it does not fit the pattern */
    constructor(text, start, {withStart = true} = {}) {
        const {UNTIL, COUNT, ...pattern} = splitRule(text);
        const until = UNTIL && parseTime(UNTIL);
        if (!pattern.FREQ || until === null || Number.isNaN(Number(COUNT ?? 0))) throw badRule(text);
        const engineFor = (parts) => {
            const rruleString = `DTSTART:${formatIcalTime(utcTime(start.wall))}\nRRULE:${joinRule(parts)}`;
            return new RRuleTemporal({rruleString, includeDtstart: withStart, cache: false, ...EFFORT});
        };
        try {
            // Without the count, which would have each search begin at the start again.
            this.#engine = engineFor(pattern);
        } catch {
            throw badRule(text);
        }
        this.#firstWall = start.wall;
        this.mostPerDay = mostPerDay(pattern);

        // Some programs write a count of 0 or -1 for "no end", and some a huge one.
        const count = COUNT > 0 && COUNT <= MAX_COUNTED_REPEATS ? Number(COUNT) : Infinity;
        const counted = count < Infinity ? search(() => engineFor({...pattern, COUNT: count}).all()) : [];
        if (counted.length > 0 && counted.length <= REMEMBERED_REPEATS) this.#allWalls = counted;
        /** No occurrence is later than this wall time. */
        this.lastWall = Math.min(until ? lastAllowedWall(start, until) : Infinity, counted.at(-1) ?? Infinity);
        this.most = Math.min(count, 1 + (this.mostPerDay * (this.lastWall - start.wall)) / DAY);

        const isEndless = this.lastWall === Infinity;
        if (this.mostPerDay > MAX_REPEATS_PER_DAY && (this.most > MAX_DENSE_REPEATS || isEndless)) {
            throw tooDense(`${MAX_REPEATS_PER_DAY} times a day must end within ${MAX_DENSE_REPEATS} repeats`);
        }
        if (this.mostPerDay > 1 && COUNT > 0 && isEndless) {
            throw tooDense(`once a day can count at most ${MAX_COUNTED_REPEATS} repeats`);
        }
        if (isCostly(pattern) && !this.#repeatsSoon()) this.lastWall = start.wall;
    }

    #repeatsSoon() {
        const years = Array.from({length: LEAP_DAY_GAP + 1}, (_, later) => yearOf(this.#firstWall) + later);
        return years.some((year) => this.#wallsIn(year).at(-1) > this.#firstWall);
    }

    #wallsIn(year) {
        if (!this.#years.has(year)) {
            const last = Math.min(wallTime(year + 1, 1, 1) - 1, this.lastWall);
            const walls = search(() => this.#engine.between(new Date(wallTime(year, 1, 1)), new Date(last), true));
            if (this.#remembered > REMEMBERED_REPEATS) {
                this.#years.clear();
                this.#remembered = 0;
            }
            this.#remembered += walls.length;
            this.#years.set(year, walls);
        }
        return this.#years.get(year);
    }

    /** The wall times from `from` to `to`, both included, in order. */
    between(from, to) {
        const [first, last] = [Math.max(from, this.#firstWall), Math.min(to, this.lastWall, END_OF_REPEATS)];
        if (this.#allWalls) return this.#allWalls.filter((wall) => wall >= first && wall <= last);
        const walls = [];
        for (let year = yearOf(first), lastYear = yearOf(last); first <= last && year <= lastYear; year++) {
            for (const wall of this.#wallsIn(year)) {
                if (wall >= first && wall <= last) walls.push(wall);
            }
        }
        return walls;
    }
}

export const END_OF_REPEATS = wallTime(LAST_REPEAT_YEAR + 1, 1, 1) - 1;
