export async function listenPop3() {
    return {ports: {}, async close() {}};
}
