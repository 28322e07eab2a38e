import {MB} from '../units.js';

/** Attachments of one message together, counted on the files as attached. Most providers take no more. */
export const MAX_ATTACHMENT_BYTES = 25 * MB;
/** A message on the wire: 25 MB of attachments is about 47 MB once encrypted and encoded. */
export const MAX_MESSAGE_BYTES = 64 * MB;
