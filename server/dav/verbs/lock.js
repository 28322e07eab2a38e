import {invalid} from '../../../common/errors.js';
import {SECOND} from '../../../common/units.js';
import {readXml} from '../body.js';
import {depthOf} from '../depth.js';
import {preconditionFailed} from '../errors.js';
import {describeLocks} from '../locks.js';
import {child, serialize, tag, XML_TYPE, xmlDocument} from '../xml.js';

const durationOf = ({headers}) => Number(/^Second-(\d+)/i.exec(headers.timeout)?.[1]) * SECOND || Infinity;

function take(node, body, request, guard) {
    const scope = child(body, 'D:lockscope')?.children[0]?.name;
    if (!['D:exclusive', 'D:shared'].includes(scope) || !child(child(body, 'D:locktype'), 'D:write')) {
        throw invalid('bad_xml', 'Ask for an exclusive or a shared write lock.');
    }
    const owner = child(body, 'D:owner');
    const wish = {
        exclusive: scope === 'D:exclusive',
        deep: depthOf(request, [0, Infinity]) > 0,
        owner: owner ? serialize(owner) : '',
        duration: durationOf(request),
    };
    return node.lock(wish, guard);
}

// RFC 4918 §9.10.2.
function refresh(node, request, {lockTokens}) {
    const held = node.exists && node.locks.find(({token}) => lockTokens.includes(token));
    if (!held) throw preconditionFailed('Name the lock to refresh in the If header.');
    return node.refreshLock(held.token, durationOf(request));
}

export default {
    needs: 'lock',
    creates: true,
    async run(node, request, reply, guard) {
        const body = await readXml(request, 'D:lockinfo');
        const lock = await (body ? take(node, body, request, guard) : refresh(node, request, guard));
        if (body) reply.code(node.exists ? 200 : 201).header('lock-token', `<${lock.token}>`);
        return reply
            .type(XML_TYPE)
            .send(xmlDocument('D:prop', tag('D:lockdiscovery', describeLocks(node.ctx, [lock]))));
    },
};
