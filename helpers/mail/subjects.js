export const isReply = (subject) => /^\s*(re|aw)\s*:/i.test(subject);
export const isForward = (subject) => /^\s*(fwd?|wg|tr)\s*:/i.test(subject);
