export async function listenImap() {
    return {ports: {}, async close() {}};
}
