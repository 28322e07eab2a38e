import {sendFile} from '../../http/sendFile.js';

export default {
    needs: 'properties',
    async run(node, request, reply) {
        // Office and several libraries ask by HEAD whether a folder is there.
        if (!node.open)
            return reply.type('text/plain').send('Open this address in a WebDAV, CalDAV or CardDAV client.');
        const {headers = {}, ...file} = await node.open();
        return sendFile(request, reply.headers(headers), file);
    },
};
