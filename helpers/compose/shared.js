// What is on its way to compose waits here in memory, as a route must name neither files nor text.
const waiting = new Map();

/**
 * @param content a `mailto` link, or what another app shared: any of `text`, `subject` and `offered` files
 * @returns the key to give the route as `shared`
 */
export function holdShared(content, key = crypto.randomUUID()) {
    waiting.set(key, content);
    return key;
}

export function takeShared(key) {
    const content = waiting.get(key);
    waiting.delete(key);
    return content;
}

/** For a draft whose screen closed before it could be stored. Only its own account gets it back. */
export const holdUnsaved = (account, routeKey, unsaved) => holdShared({unsaved}, `${account.id} ${routeKey}`);
export const takeUnsaved = (account, routeKey) => takeShared(`${account.id} ${routeKey}`)?.unsaved;
