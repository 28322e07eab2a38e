import {MAX_IMAP_LIST_ITEMS} from '../../../common/limits.js';
import {Hangup} from '../../net/input.js';
import {bad} from '../failures.js';

// RFC 3501 §9. Unquoted strings may also hold wildcards and 8-bit bytes, as some clients send in passwords.
const ATOM = /[!#$&'+-[^-z|-~]+/y;
const UNQUOTED = /[!#-'*-z|-~\x80-\xff]+/y;
const QUOTED = /"([^"\\]*(?:\\.[^"\\]*)*)"/y;
const LITERAL = /\{(\d{1,19})(\+?)\}$/y;
const UNASKED_LITERAL = /\{(\d{1,19})\+\}$/;
const END = / *$/y;
const NUMBER = /\d{1,19}/y;

/** Reads one command piece by piece, and fetches each literal only when the grammar arrives at it. */
export class CommandReader {
    #connection;
    #bytesLeft;
    #line = '';
    #at = 0;
    /** What is still to come of the literal being read; null outside one. */
    #literalLeft = null;

    /** @param {number} maxBytes for the command's lines and strings together */
    constructor(connection, maxBytes) {
        this.#connection = connection;
        this.#bytesLeft = maxBytes;
    }

    async nextLine() {
        this.#line = await this.#connection.input.readLine(this.#bytesLeft);
        this.#bytesLeft -= this.#line.length;
        this.#at = 0;
    }

    /** Takes what a sticky pattern matches here, or returns null. */
    match(pattern) {
        pattern.lastIndex = this.#at;
        const found = pattern.exec(this.#line);
        if (found) this.#at = pattern.lastIndex;
        return found;
    }

    require(pattern, what) {
        const found = this.match(pattern);
        if (!found) throw bad(`Expected ${what}.`);
        return found;
    }

    /** Whether this upper-case text comes next, in any case. */
    sees(text) {
        return this.#line.slice(this.#at, this.#at + text.length).toUpperCase() === text;
    }

    take(text) {
        const seen = this.sees(text);
        if (seen) this.#at += text.length;
        return seen;
    }

    expect(text) {
        if (!this.take(text)) throw bad(`Expected "${text}".`);
        return this;
    }

    space() {
        this.require(/ +/y, 'another argument');
        return this;
    }

    get atEnd() {
        return this.match(END) !== null;
    }

    end() {
        if (!this.atEnd) throw bad('Expected the end of the command.');
    }

    atom() {
        return this.require(ATOM, 'a name')[0];
    }

    /** An atom in upper case. If `choices` are given, it must be one of them. */
    word(choices) {
        const word = this.atom().toUpperCase();
        if (choices && !choices.includes(word)) throw bad(`Expected one of ${choices.join(', ')}.`);
        return word;
    }

    number() {
        return Number(this.require(NUMBER, 'a number')[0]);
    }

    /** An atom, quoted string or literal, as a binary string. */
    async string() {
        const quoted = this.match(QUOTED);
        if (quoted) return quoted[1].replace(/\\(.)/g, '$1');
        if (!this.sees('{')) return this.require(UNQUOTED, 'a string')[0];

        const literal = this.literal();
        if (literal.size > this.#bytesLeft) throw bad('[TOOBIG] The command is too long.');
        this.#bytesLeft -= literal.size;
        let text = '';
        for await (const chunk of literal.chunks) text += chunk.toString('latin1');
        return text;
    }

    /** A string, read as UTF-8. */
    async text() {
        return Buffer.from(await this.string(), 'latin1').toString();
    }

    /** A literal's `size` and `chunks`. A client that `waits` to be asked is asked when the first chunk is wanted. */
    literal() {
        const [, digits, unasked] = this.require(LITERAL, 'a literal');
        return {size: Number(digits), waits: !unasked, chunks: this.#readLiteral(Number(digits), !unasked)};
    }

    async *#readLiteral(size, ask) {
        if (ask) {
            this.#connection.output.text('+ Go ahead.\r\n');
            await this.#connection.flush();
        }
        for (this.#literalLeft = size; this.#literalLeft > 0;) {
            const chunk = await this.#connection.input.readSome(this.#literalLeft);
            this.#literalLeft -= chunk.length;
            yield chunk;
        }
        this.#literalLeft = null;
        await this.nextLine();
    }

    /** A list in parentheses, of what `readItem(reader)` returns. */
    list(readItem) {
        return this.expect('(').#itemsUntil(/ *\)/y, readItem);
    }

    /** As `list`, for one or more items that run to the end of the command. */
    rest(readItem) {
        if (this.atEnd) throw bad('Expected another argument.');
        return this.#itemsUntil(END, readItem);
    }

    async #itemsUntil(end, readItem) {
        const items = [];
        while (!this.match(end)) {
            if (items.length === MAX_IMAP_LIST_ITEMS) throw bad(`A list can have ${MAX_IMAP_LIST_ITEMS} entries.`);
            items.push(await readItem(items.length > 0 ? this.space() : this));
        }
        return items;
    }

    /** Passes over the rest of a refused command, so that its literals are not taken for commands (RFC 7888 §4). */
    async skipRest(maxLiteralBytes) {
        for (;;) {
            const size = this.#literalLeft ?? UNASKED_LITERAL.exec(this.#line)?.[1];
            if (size === undefined) return;
            if (size > maxLiteralBytes) throw new Hangup('[TOOBIG] The literal is too large.');
            const chunks = this.#readLiteral(Number(size), false);
            while (!(await chunks.next()).done);
        }
    }
}
