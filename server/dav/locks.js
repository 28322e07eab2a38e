import {SECOND} from '../../common/units.js';
import {href, tag} from './xml.js';

const kindOf = (exclusive) =>
    tag('D:lockscope', tag(exclusive ? 'D:exclusive' : 'D:shared')) + tag('D:locktype', tag('D:write'));

export const SUPPORTED_LOCKS = [true, false].map((exclusive) => tag('D:lockentry', kindOf(exclusive))).join('');

/** The inside of `D:lockdiscovery`. A lock is `{token, exclusive, deep, owner, expiresAt, rootHref}`. */
export function describeLocks(ctx, locks) {
    const describe = ({token, exclusive, deep, owner, expiresAt, rootHref}) => [
        kindOf(exclusive),
        tag('D:depth', deep ? 'infinity' : '0'),
        owner,
        tag('D:timeout', `Second-${Math.max(0, Math.ceil((expiresAt - ctx.clock.now()) / SECOND))}`),
        tag('D:locktoken', href(token)),
        tag('D:lockroot', href(rootHref)),
    ];
    return locks.map((lock) => tag('D:activelock', describe(lock).join(''))).join('');
}
