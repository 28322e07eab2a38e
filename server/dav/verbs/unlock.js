import {invalid} from '../../../common/errors.js';
import {violated} from '../errors.js';

export default {
    needs: 'unlock',
    async run(node, request, reply) {
        // Windows leaves out the angle brackets.
        const token = request.headers['lock-token']?.replace(/^<|>$/g, '');
        if (!token) throw invalid('no_lock_token', 'The Lock-Token header is missing.');
        if (!node.locks.some((lock) => lock.token === token)) {
            throw violated(409, 'D:lock-token-matches-request-uri', 'This resource has no such lock.');
        }
        await node.unlock(token);
        return reply.code(204).send();
    },
};
