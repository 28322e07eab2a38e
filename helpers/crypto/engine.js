/** Runs one of operations.js. Phones do so in this thread: their ciphers, hashes and Argon2id are native. */
export async function run(operation, ...args) {
    const operations = await import('./operations');
    return operations[operation](...args);
}
