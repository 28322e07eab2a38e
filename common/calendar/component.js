// An iCalendar object as a tree of its own lines. ical.js reads and writes single lines for us, and only those that
// we look at or change: its whole-file parser would respell the others, and give up on a file for one odd value.
import ICAL from 'ical.js';
import {invalid} from '../errors.js';
import {MAX_COMPONENT_DEPTH} from '../limits.js';

const VERBATIM = {value: {}, param: ICAL.design.icalendar.param, property: {}};
const TEXT = ICAL.design.icalendar.value.text;
const BOUNDARY = /^(BEGIN|END):\s*([\w-]+)\s*$/i;
const PROPERTY_NAME = /^[\w.-]+(?=[;:])/;
const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]/gu;

export const unreadable = (message) => invalid('calendar_unreadable', message);

const cleanText = (text) => text.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS, '');

/** One unfolded line. It never changes, so copies of a component share it. */
export class Property {
    #parts;

    constructor(name, line) {
        this.name = name;
        this.line = line;
    }

    /** @param {Record<string, string | null | undefined>} params by lower-case name; empty ones are left out */
    static of(name, value, params = {}) {
        const given = Object.entries(params).filter(([, text]) => text);
        const cleaned = Object.fromEntries(
            given.map(([key, text]) => [key, Array.isArray(text) ? text : cleanText(text)]),
        );
        const line = ICAL.stringify.property([name, cleaned, 'unknown', value], VERBATIM, true);
        return new Property(name, line);
    }

    #read() {
        if (this.line[this.name.length] === ':') return {params: {}, value: this.line.slice(this.name.length + 1)};
        try {
            const [, params, type, value] = ICAL.parse.property(this.line, VERBATIM);
            return {params: type === 'unknown' ? params : {...params, value: type.toUpperCase()}, value};
        } catch {
            throw unreadable(`The ${this.name} line is damaged.`);
        }
    }

    get params() {
        return (this.#parts ??= this.#read()).params;
    }

    get value() {
        return (this.#parts ??= this.#read()).value;
    }

    get text() {
        return TEXT.fromICAL(this.value);
    }

    /** The values of a property that lists several, such as EXDATE. */
    get list() {
        return this.value.match(/[^,\s]+/g) ?? [];
    }

    withValue(value) {
        return Property.of(this.name, value, this.params);
    }

    withParams(params) {
        return Property.of(this.name, this.value, {...this.params, ...params});
    }
}

export class Component {
    /** Why it cannot be trusted to be whole, if its END line was missing. */
    fault = null;

    constructor(name, properties = [], children = []) {
        this.name = name;
        this.properties = properties;
        this.children = children;
    }

    first(name) {
        return this.properties.find((property) => property.name === name);
    }

    all(name) {
        return this.properties.filter((property) => property.name === name);
    }

    text(name) {
        return this.first(name)?.text.trim() ?? '';
    }

    /** A value from a fixed list, such as STATUS, in capitals. */
    keyword(name) {
        return this.text(name).toUpperCase();
    }

    childrenNamed(name) {
        return this.children.filter((child) => child.name === name);
    }

    add(name, value, params) {
        this.properties.push(Property.of(name, value, params));
        return this;
    }

    /** Puts the property where the first of its name stood, and drops the others. */
    put(property) {
        const index = this.properties.findIndex(({name}) => name === property.name);
        this.remove(property.name);
        this.properties.splice(index < 0 ? this.properties.length : index, 0, property);
        return this;
    }

    set(name, value, params) {
        return this.put(Property.of(name, String(value), params));
    }

    setText(name, text) {
        return text ? this.set(name, TEXT.toICAL(cleanText(text))) : this.remove(name);
    }

    /** Replaces each property of a name by what `change` returns for it: one property, or a list. */
    update(name, change) {
        this.properties = this.properties.flatMap((property) => (property.name === name ? change(property) : property));
        return this;
    }

    remove(...names) {
        this.properties = this.properties.filter(({name}) => !names.includes(name));
        return this;
    }

    /** About the length of its text. */
    get size() {
        const own = this.properties.reduce((sum, {line}) => sum + line.length + 2, 0);
        return this.children.reduce((sum, child) => sum + child.size, own + 2 * this.name.length + 14);
    }

    clone() {
        const children = this.children.map((child) => child.clone());
        return new Component(this.name, [...this.properties], children);
    }

    toString() {
        const lines = this.properties.map(({line}) => `${fold(line)}\r\n`).join('');
        return `BEGIN:${this.name}\r\n${lines}${this.children.join('')}END:${this.name}\r\n`;
    }
}

// ical.js does not count the space that starts a folded line.
ICAL.foldLength = 74;
const fold = (line) => (/^[ -~]{0,75}$/.test(line) ? line : ICAL.helpers.foldline(line));

function* unfoldedLines(text) {
    for (const [folded] of text.matchAll(/[^\r\n]+(?:[\r\n]+[ \t][^\r\n]*)*/g)) {
        yield folded
            .replace(/[\r\n]+[ \t]/g, '')
            .replace(CONTROL_CHARACTERS, '')
            .trimStart();
    }
}

const TOP_LEVEL = ['VEVENT', 'VTODO', 'VJOURNAL', 'VTIMEZONE'];

/**
 * Reads a file piece by piece, and yields `{calendar, component}` as each component directly inside a VCALENDAR
 * ends. `calendar` holds that VCALENDAR's own properties.
 */
export function* readComponents(text) {
    const open = [];

    function* closeDownTo(depth, cutShort) {
        while (open.length > depth) {
            if (cutShort && open.length > 1) open[1].fault = `END:${open.at(-1).name} is missing.`;
            const component = open.pop();
            if (open.length === 1) yield {calendar: open[0], component};
            else open.at(-1)?.children.push(component);
        }
    }

    for (const line of unfoldedLines(text)) {
        const [, edge, name] = BOUNDARY.exec(line)?.map((part) => part.toUpperCase()) ?? [];
        if (edge === 'BEGIN' && (open.length > 0 || name === 'VCALENDAR')) {
            if (name === 'VCALENDAR') yield* closeDownTo(0, true);
            if (TOP_LEVEL.includes(name)) yield* closeDownTo(1, true);
            if (open.push(new Component(name)) > MAX_COMPONENT_DEPTH) throw unreadable('It is nested too deeply.');
        } else if (edge === 'END') {
            const depth = open.findLastIndex((component) => component.name === name);
            if (depth < 0) continue;
            yield* closeDownTo(depth + 1, true);
            yield* closeDownTo(depth, false);
        } else if (open.length > 0 && line) {
            addLine(open.at(-1).properties, line);
        }
    }
    yield* closeDownTo(0, true);
}

const FREE_TEXT = ['SUMMARY', 'DESCRIPTION', 'LOCATION', 'COMMENT'];

function addLine(properties, line) {
    const name = line.includes(':') && PROPERTY_NAME.exec(line)?.[0];
    if (name) return properties.push(new Property(name.toUpperCase(), line));
    // Some exporters write the line breaks of a text as they are.
    if (!FREE_TEXT.includes(properties.at(-1)?.name)) return;
    const previous = properties.pop();
    properties.push(new Property(previous.name, `${previous.line}\\n${line}`));
}

/** The one VCALENDAR that `text` holds. */
export function parseCalendar(text) {
    let root;
    for (const {calendar, component} of readComponents(text)) {
        if (component.fault) throw unreadable(component.fault);
        if ((root ??= calendar) !== calendar) throw unreadable('It holds more than one calendar.');
        root.children.push(component);
    }
    if (!root) throw unreadable('It is not iCalendar data.');
    return root;
}

export function newCalendar(children = []) {
    return new Component('VCALENDAR', [], children).add('VERSION', '2.0').add('PRODID', '-//Letterlock//Calendar//EN');
}
