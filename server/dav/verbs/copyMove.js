import {forbidden, invalid, Refusal} from '../../../common/errors.js';
import {depthOf} from '../depth.js';
import {noParent, preconditionFailed} from '../errors.js';
import {Vacancy} from '../node.js';
import {requirePath} from '../paths.js';
import {resolve} from '../tree.js';

const withoutEndSlash = (path) => path.replace(/\/$/, '');

async function targetOf(node, request) {
    const {destination} = request.headers;
    if (!destination) throw invalid('no_destination', 'The Destination header is missing.');
    const host = URL.parse(destination)?.hostname;
    if (host && ![request.hostname.toLowerCase(), new URL(node.ctx.settings.publicUrl).hostname].includes(host)) {
        throw new Refusal(502, 'other_server', 'The destination is on another server.');
    }

    const target = await resolve(node, requirePath(destination));
    if (target.constructor === Vacancy) throw noParent();
    if (withoutEndSlash(target.href) === withoutEndSlash(node.href)) {
        throw forbidden('same_place', 'The source and the destination are the same.');
    }
    return target;
}

const verbFor = (method) => ({
    needs: method,
    async run(node, request, reply, guard) {
        const deep = depthOf(request, node.entries && (method === 'copyTo' ? [0, Infinity] : [Infinity])) > 0;
        const overwrite = request.headers.overwrite?.toUpperCase() ?? 'T';
        if (overwrite !== 'T' && overwrite !== 'F') throw invalid('bad_overwrite', 'Overwrite must be T or F.');

        const target = await targetOf(node, request);
        if (target.exists && overwrite === 'F') throw preconditionFailed('Something is at the destination already.');
        await node[method](target, {deep, replace: overwrite === 'T'}, guard);
        return reply.code(target.exists ? 204 : 201).send();
    },
});

export const copy = verbFor('copyTo');
export const move = verbFor('moveTo');
