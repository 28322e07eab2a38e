import {KB, MB} from '../units.js';

/** Multiparts inside multiparts. Real mail reaches about six; attached messages are not opened and do not count. */
export const MAX_MIME_DEPTH = 100;
/** Parts of one message. A digest or a photo album has a few hundred. */
export const MAX_MIME_PARTS = 5000;
/** The headers of a message and all its parts. 500 recipients and a long thread take about 50 KB. */
export const MAX_HEADER_BYTES = 2 * MB;
/** Text and HTML shown as a message's body. A part that goes past it is also offered whole, as a file. */
export const MAX_SHOWN_TEXT_BYTES = 4 * MB;
/** Plain text that gets links and quote bars, some 100 pages; the rest shows without. They can multiply its size. */
export const MAX_TEXT_MARKUP_LENGTH = 256 * KB;
/** An image shown inside a body. Larger ones are listed as files, since each is held in memory as text. */
export const MAX_INLINE_IMAGE_BYTES = 10 * MB;
/** All the images of one body, counted each time that one is shown. It holds the largest message that can be sent. */
export const MAX_FRAME_IMAGE_BYTES = 40 * MB;
/** Two lines of a list row on a wide screen. */
export const SNIPPET_LENGTH = 200;
/** The text of one encrypted message that the device's search covers: some 70 pages. */
export const MAX_INDEXED_LENGTH = 200 * KB;
/** On mobile data, larger encrypted messages are downloaded only when they are opened. */
export const MAX_METERED_INDEXING_BYTES = 1 * MB;
