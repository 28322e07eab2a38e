import {invalid, Refusal} from '../../../common/errors.js';

export default {
    needs: 'put',
    creates: true,
    async run(node, request, reply, guard) {
        // RFC 9110 §14.5: taken as the whole, a part would destroy the file.
        if (request.headers['content-range']) throw invalid('partial_put', 'Send the whole file, not a range of it.');
        if ((request.headers['content-encoding'] ?? 'identity') !== 'identity') {
            throw new Refusal(415, 'encoded_body', 'Send the file without a content encoding.');
        }
        const headers = await node.put(request, guard);
        return reply
            .code(node.exists ? 204 : 201)
            .headers(headers)
            .send();
    },
};
