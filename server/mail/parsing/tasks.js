// The work on mail that can take long. offload.js runs it, in this thread or in a worker.
import {Refusal} from '../../../common/errors.js';
import {partBytes} from '../../../common/mime/decode.js';
import {wrapEncrypted} from '../../../common/mime/pgpMime.js';
import {encryptForStorage} from '../../keys/storedEncryption.js';
import {analyseMessage, analyseOrigin} from './analysis.js';
import {displayMessage} from './display.js';
import {asBuffer, inSmtpForm, inWireForm} from './rawText.js';
import {addKeyPacket, buildFromHtml} from './writing.js';

const TASKS = {
    addKeyPacket,
    analyseMessage,
    analyseOrigin,
    buildFromHtml,
    displayMessage,
    encryptForStorage,
    inSmtpForm,
    inWireForm,
    partBytes,
    wrapEncrypted,
};

export const withBuffer = (value) => (value instanceof Uint8Array ? asBuffer(value) : value);

/** A refusal comes back as data, because an error loses its class between threads. */
export default async function runTask({name, inputs}) {
    try {
        return {result: await TASKS[name](...inputs.map(withBuffer))};
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return {refusal: [error.status, error.code, error.message]};
    }
}
