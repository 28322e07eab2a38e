import {readXml} from '../body.js';
import {depthOf} from '../depth.js';
import {Signpost} from '../discovery.js';
import {sendMultistatus} from '../multistatus.js';
import {describeNodes, wantedProperties} from '../properties.js';

async function* below(node, depth, wanted) {
    if (depth === 0 || !node.entries) return;
    for await (const members of node.nodesOf(await node.entries(), wanted)) {
        yield members;
        if (depth > 1) for (const member of members) yield* below(member, depth - 1, wanted);
    }
}

export default {
    needs: 'properties',
    async run(node, request, reply) {
        // A client that leaves out Depth while it looks for its principal does not want everything the user has.
        const depth = Math.min(depthOf(request), node instanceof Signpost ? 1 : Infinity);
        const wanted = wantedProperties(await readXml(request, 'D:propfind'), request.headers);
        return sendMultistatus(
            reply,
            describeNodes([[node]], wanted),
            describeNodes(below(node, depth, wanted), wanted),
        );
    },
};
