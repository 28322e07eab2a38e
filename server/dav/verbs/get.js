import {sendFile} from '../../http/sendFile.js';

export default {
    needs: 'open',
    async run(node, request, reply) {
        const {headers = {}, ...file} = await node.open();
        return sendFile(request, reply.headers(headers), file);
    },
};
