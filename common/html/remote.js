/**
 * Cleaned HTML keeps the addresses of remote pictures in forms that load nothing: `data-remote-src` as an image's
 * first attribute, and behind an empty `data:` address in CSS. So it is harmless wherever it is put, and showing
 * the pictures needs no second cleaning.
 */
import {decodeHTMLAttribute} from 'entities/decode';
import {MAX_FRAME_IMAGE_BYTES} from '../limits.js';
import {MARKUP} from './escape.js';

export const REMOTE_ATTRIBUTE = 'data-remote-src';
export const REMOTE_CSS_PREFIX = 'data:,remote:';

const BLOCKED_IMAGE = `<img ${REMOTE_ATTRIBUTE}="`;
const CONTENT_ID = /(?:src|background)\s*=\s*["']?cid:([^\s"'>]+)|url\((?:["']|&quot;)?cid:([^\s"')&]+)/gi;

export const hasRemoteContent = (html) => html.includes(BLOCKED_IMAGE) || html.includes(`url(${REMOTE_CSS_PREFIX}`);

export const withRemoteContent = (html) =>
    html.replaceAll(BLOCKED_IMAGE, '<img src="').replaceAll(`url(${REMOTE_CSS_PREFIX}`, 'url(');

/** RFC 2392: a `cid:` address is a Content-ID with URL escapes. */
const contentIdAt = (address) =>
    decodeHTMLAttribute(address).replace(/%([0-7][\da-f])/gi, (_, code) => String.fromCharCode(parseInt(code, 16)));

/** The Content-IDs of the parts that `html` shows as pictures. */
export const contentIdsIn = (html) =>
    new Set(Array.from(html.matchAll(CONTENT_ID), ([, inTag, inStyle]) => contentIdAt(inTag ?? inStyle)));

/** @param {Record<string, string>} images `data:` addresses by Content-ID */
export function withInlineImages(html, images) {
    const addresses = new Map(Object.entries(images));
    let room = MAX_FRAME_IMAGE_BYTES;
    const embed = (reference, inTag, inStyle) => {
        const address = addresses.get(contentIdAt(inTag ?? inStyle)) ?? '';
        room -= address.length;
        return reference.slice(0, reference.search(/cid:/i)) + (address && room >= 0 ? address : 'data:,');
    };
    return html.replace(MARKUP, (markup) => markup.replace(CONTENT_ID, embed));
}
