/**
 * By itself Node answers `Expect: 100-continue` with "go ahead" at once. This has it wait until a route starts to
 * read the body, so that an upload which is too large or not allowed is refused before it is sent.
 */
export function inviteBodiesOnDemand(server) {
    server.on('checkContinue', (request, response) => {
        request.on('newListener', function invite(event) {
            if (event !== 'data' && event !== 'readable') return;
            request.off('newListener', invite);
            if (!response.headersSent) response.writeContinue();
        });
        server.emit('request', request, response);
    });
}
