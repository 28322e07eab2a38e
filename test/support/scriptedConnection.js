import {Readable} from 'node:stream';
import fc from 'fast-check';
import {Input} from '../../server/net/input.js';
import {Output} from '../../server/net/output.js';

/** The sizes of the packets that some input arrives in, used in rotation. */
export const packetSizes = fc.array(fc.integer({min: 1, max: 30}), {minLength: 1});

export function splitIntoPackets(text, sizes) {
    const bytes = Buffer.from(text, 'latin1');
    const packets = [];
    for (let at = 0; at < bytes.length; at += packets.at(-1).length) {
        packets.push(bytes.subarray(at, at + sizes[packets.length % sizes.length]));
    }
    return packets;
}

/** A connection whose client sends `text` in packets of the given sizes. */
export function scriptedConnection(text, sizes = [Infinity]) {
    return {
        input: new Input(Readable.from(splitIntoPackets(text, sizes))),
        takesPasswords: true,
        output: new Output(),
        flush() {},
        written() {
            return Buffer.concat(this.output.take()).toString('latin1');
        },
    };
}
