import {randomBytes} from 'node:crypto';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import PostalMime from 'postal-mime';
import {DEV_DIR} from './environment.js';

const FOLDER = path.join(DEV_DIR, 'outside');
const LINK_OR_CODE = /https?:\/\/[!-~]+|\b\d{8}\b/g;

/** Saves mail that would have left for the internet, and prints where it is, with the links and codes in it. */
export async function saveOutsideMail({to, raw}) {
    const file = path.join(FOLDER, `${Date.now()}-${randomBytes(3).toString('hex')}.eml`);
    await mkdir(FOLDER, {recursive: true});
    await writeFile(file, raw);
    const {text = ''} = await PostalMime.parse(raw);
    console.log(
        [`Mail to ${to.join(', ')}: ${pathToFileURL(file)}`, ...new Set(text.match(LINK_OR_CODE))].join('\n  '),
    );
}
