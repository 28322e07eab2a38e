export async function listenSubmission() {
    return {ports: {}, async close() {}};
}
