import {invalid} from '../../../common/errors.js';
import {readXml} from '../body.js';
import {violated} from '../errors.js';

export default {
    needs: 'reports',
    async run(node, request, reply) {
        const body = await readXml(request);
        if (!body) throw invalid('bad_xml', 'A report needs a body.');
        const answer = node.reports[body.name];
        if (!answer) throw violated(403, 'D:supported-report', 'This resource does not offer that report.');
        return answer(node, body, request, reply);
    },
};
