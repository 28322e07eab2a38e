// What another app shared waits here on its way to compose, as a route must name neither files nor text.
const waiting = new Map();

/**
 * @param content any of `text`, `subject` and `offered` files; or as `unsaved`, a draft that could not be stored
 * @returns the key to give the route as `shared`
 */
export function holdShared(content) {
    const key = crypto.randomUUID();
    waiting.set(key, content);
    return key;
}

export function takeShared(key) {
    const content = waiting.get(key);
    waiting.delete(key);
    return content;
}
