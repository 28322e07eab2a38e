import {KB} from '../../common/units.js';

const BATCH_BYTES = 128 * KB;
const FIRST_SLAB_BYTES = 1 * KB;
// Up to these lengths, copying is cheaper than a call into Node, or than a separate piece for the socket.
const SHORT_TEXT = 24;
const SHORT_BYTES = 8 * KB;
const DIGIT_ZERO = 48;
const NO_SLAB = Buffer.alloc(0);

/** Gathers an answer as bytes. A list of 100,000 lines takes several times as long when it is built from strings. */
export class Output {
    #pieces = [];
    #piecesLength = 0;
    #slab = NO_SLAB;
    #used = 0;
    #nextSlabBytes = FIRST_SLAB_BYTES;
    #recording = null;

    /** Whether enough has gathered that the writer should flush before it goes on. */
    get isFull() {
        return this.#piecesLength + this.#used >= BATCH_BYTES;
    }

    #addPiece(piece) {
        this.#pieces.push(piece);
        this.#piecesLength += piece.length;
        if (this.#recording && (this.#recording.room -= piece.length) < 0) this.#recording = null;
        this.#recording?.pieces.push(piece);
    }

    #cutSlab() {
        if (this.#used === 0) return;
        this.#addPiece(this.#slab.subarray(0, this.#used));
        this.#slab = this.#slab.subarray(this.#used);
        this.#used = 0;
    }

    /** Takes `length` bytes of the slab, and returns where they start. */
    #reserve(length) {
        if (this.#used + length > this.#slab.length) {
            this.#cutSlab();
            this.#slab = Buffer.allocUnsafe(Math.max(length, this.#nextSlabBytes));
            this.#nextSlabBytes = Math.min(8 * this.#nextSlabBytes, BATCH_BYTES + SHORT_BYTES);
        }
        return (this.#used += length) - length;
    }

    /** Adds a binary string. */
    text(text) {
        const start = this.#reserve(text.length);
        const slab = this.#slab;
        if (text.length > SHORT_TEXT) slab.write(text, start, text.length, 'latin1');
        else for (let at = 0; at < text.length; at++) slab[start + at] = text.charCodeAt(at);
        return this;
    }

    /** Adds a whole number from 0 up to 2³¹. */
    number(number) {
        let digits = 1;
        for (let bound = 10; bound <= number; bound *= 10) digits++;
        const start = this.#reserve(digits);
        for (let rest = number; digits > 0; rest = (rest / 10) | 0)
            this.#slab[start + --digits] = DIGIT_ZERO + (rest % 10);
        return this;
    }

    /** Adds bytes that will not change any more. */
    bytes(bytes) {
        if (bytes.length <= SHORT_BYTES) {
            const start = this.#reserve(bytes.length);
            this.#slab.set(bytes, start);
        } else {
            this.#cutSlab();
            this.#addPiece(bytes);
        }
        return this;
    }

    /** A copy of all that is added while `work` runs, or null if that is more than `room` bytes. */
    async record(work, room) {
        this.#cutSlab();
        this.#recording = {pieces: [], room};
        try {
            await work();
            this.#cutSlab();
            return this.#recording && Buffer.concat(this.#recording.pieces);
        } finally {
            this.#recording = null;
        }
    }

    /** Hands over what has gathered. Nothing is kept, so an idle connection holds no buffer. */
    take() {
        if (!this.isFull) this.#nextSlabBytes = FIRST_SLAB_BYTES;
        this.#cutSlab();
        this.#slab = NO_SLAB;
        this.#piecesLength = 0;
        return this.#pieces.splice(0);
    }
}
