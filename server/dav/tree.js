// A tree is `{segment, compliance, principalProperties, resolve(session, path)}` and serves /dav/SEGMENT/ADDRESS/.
// A session is `{ctx, actor}`, as every node is too.
import {normalizeAddress} from '../../common/addresses.js';
import {notFound} from '../../common/errors.js';
import calendars from './caldav/home.js';
import contacts from './carddav/home.js';
import {Principal, principalProperties, Signpost} from './discovery.js';
import files from './files/tree.js';
import {Vacancy} from './node.js';
import {objectTree} from './objects/tree.js';

const principals = {
    segment: 'principals',
    compliance: ['1', '3', 'access-control'],
    resolve: (session, path) => (path.length > 0 ? new Vacancy(session) : Principal.open(session, PROPERTIES)),
};

const TREES = [principals, files, objectTree(calendars), objectTree(contacts)];
const TREE_PATHS = TREES.map(({segment}) => ['dav', segment]);
const PROPERTIES = principalProperties(TREES);

/** The value of the DAV header. */
export const COMPLIANCE = [...new Set(TREES.flatMap((tree) => tree.compliance))].sort().join(', ');

function signpost(session, path, memberPaths) {
    const members = () => Promise.all(memberPaths.map((member) => resolve(session, member)));
    return new Signpost(session, ['', ...path, ''].join('/'), PROPERTIES, members);
}

/** The node at a path, given as its decoded segments. */
export async function resolve(session, path) {
    const [top, segment, address, ...rest] = path;
    const own = session.actor.address;
    if (!top) return signpost(session, path, [['dav']]);
    if (top === 'principals' && !segment) return signpost(session, path, [['dav', top, own]]);
    if (top !== 'dav') throw notFound();
    if (!segment) return signpost(session, path, TREE_PATHS);

    const tree = TREES.find((each) => each.segment === segment);
    if (tree && !address) return signpost(session, path, [[...path, own]]);
    if (!tree || normalizeAddress(address) !== own) throw notFound();
    return tree.resolve(session, rest);
}
