export async function listenInbound() {
    return {ports: {}, async close() {}};
}
