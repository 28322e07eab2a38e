// MKCOL with properties is RFC 5689, and MKCALENDAR is RFC 4791 §5.3.1.
import {Refusal} from '../../../common/errors.js';
import {readXml} from '../body.js';
import {describeUpdate, instructionsIn, planUpdate} from '../propertyUpdates.js';
import {XML_TYPE, xmlDocument} from '../xml.js';

function readRequest(request, root) {
    return readXml(request, root).catch((error) => {
        throw error.code === 'bad_xml' ? new Refusal(415, error.code, error.message) : error;
    });
}

const verbFor = (root, impliedTypes) => ({
    needs: 'makeCollection',
    creates: true,
    async run(node, request, reply, guard) {
        const instructions = instructionsIn(await readRequest(request, root));
        const types = instructions.get('D:resourcetype')?.children.map(({name}) => name) ?? impliedTypes;
        // Clients restate what the server decides anyway, such as the kinds of item that a calendar takes.
        for (const name of instructions.keys()) {
            if (node.properties[name] && !node.settable[name]) instructions.delete(name);
        }

        const {failures, ...update} = await planUpdate(node, instructions);
        if (failures.size > 0) {
            const answer = xmlDocument(`${root}-response`, describeUpdate(instructions, failures));
            return reply.code(403).type(XML_TYPE).send(answer);
        }
        await node.makeCollection({types: types.filter((type) => type !== 'D:collection'), ...update}, guard);
        return reply.code(201).send();
    },
});

export const mkcol = verbFor('D:mkcol', []);
export const mkcalendar = verbFor('C:mkcalendar', ['C:calendar']);
