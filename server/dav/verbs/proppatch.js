import {invalid} from '../../../common/errors.js';
import {readXml} from '../body.js';
import {response, sendMultistatus} from '../multistatus.js';
import {describeUpdate, instructionsIn, planUpdate} from '../propertyUpdates.js';

export default {
    needs: 'patch',
    async run(node, request, reply, guard) {
        const instructions = instructionsIn(await readXml(request, 'D:propertyupdate'));
        if (instructions.size === 0) throw invalid('bad_xml', 'Name a property to set or remove.');
        const {failures, ...update} = await planUpdate(node, instructions);
        if (failures.size === 0) await node.patch(update, guard);
        return sendMultistatus(reply, [[response(node.href, describeUpdate(instructions, failures))]]);
    },
};
