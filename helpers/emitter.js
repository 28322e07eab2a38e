/** A set of listeners. `subscribe` returns the function that ends the subscription. */
export function createEmitter() {
    const listeners = new Set();
    return {
        subscribe(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        emit: (...values) => [...listeners].map((listener) => listener(...values)),
    };
}
