// The addressbook-query report (RFC 6352 §8.6).
import {invalid} from '../../../common/errors.js';
import {MAX_CARD_FILTER_TESTS} from '../../../common/limits.js';
import {COLLATIONS, DEFAULT_COLLATION, MATCH_TYPES, queryCards} from '../../contacts/query.js';
import {violated} from '../errors.js';
import {child, childrenNamed} from '../xml.js';

const countElements = ({children}) => children.reduce((sum, element) => sum + countElements(element), children.length);

function readTextMatch({attributes, text}) {
    const {collation: named = 'default', 'match-type': matchType = 'contains'} = attributes;
    const collation = named === 'default' ? DEFAULT_COLLATION : named;
    if (!COLLATIONS.has(collation)) throw violated(403, 'A:supported-collation', 'This collation is not supported.');
    if (!MATCH_TYPES.has(matchType)) throw violated(403, 'A:supported-filter', 'This match type is not supported.');
    return {text, collation, matchType, negated: attributes['negate-condition'] === 'yes'};
}

function readNamedFilter(element) {
    if (!element.attributes.name) throw invalid('invalid_request', 'A filter needs a name.');
    const [name, group] = element.attributes.name.toUpperCase().split('.').reverse();
    return {
        group,
        name,
        absent: Boolean(child(element, 'A:is-not-defined')),
        needsAll: element.attributes.test === 'allof',
        texts: childrenNamed(element, 'A:text-match').map(readTextMatch),
        parameters: childrenNamed(element, 'A:param-filter').map(readNamedFilter),
    };
}

export async function addressBookQuery({ctx, collection, body}) {
    const filter = child(body, 'A:filter') ?? {attributes: {}, children: []};
    if (countElements(filter) > MAX_CARD_FILTER_TESTS) {
        throw violated(403, 'A:supported-filter', `A filter can have at most ${MAX_CARD_FILTER_TESTS} tests.`);
    }
    const entries = await queryCards(ctx, collection, {
        needsAll: filter.attributes.test === 'allof',
        properties: childrenNamed(filter, 'A:prop-filter').map(readNamedFilter),
    });
    const asked = child(body, 'A:limit') && child(child(body, 'A:limit'), 'A:nresults');
    const limit = asked && /^\s*\d+\s*$/.test(asked.text) ? Number(asked.text) : Infinity;
    return {entries: entries.slice(0, limit), truncated: entries.length > limit};
}
