// The bits of `messages.flags`. IMAP keeps its well-known keywords in the higher ones.
export const SEEN = 1;
export const ANSWERED = 2;
export const FLAGGED = 4;
export const DELETED = 8;
export const DRAFT = 16;
export const FORWARDED = 32;
