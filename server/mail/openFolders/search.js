// Searches one folder as IMAP does. A query is a tree of `{kind, ...}` nodes: see FILTERS.
// Each node narrows an ascending Int32Array of positions, so a costly test runs only on what the cheap ones left.
import {writtenDay} from '../structure/days.js';
import {admitting} from '../structure/grams.js';
import {fieldValue, splitFields} from '../structure/headers.js';
import {foldText, headerText, textRanges} from '../structure/text.js';
import {concatenate, countTo, isAmong, keep, without} from './sortedLists.js';
import {takeTurns} from '../turns.js';
import {ViewCache} from './viewCache.js';
import {batchesOf, chunksOf, CONTENT, GRAMS, headerView, readViews, STRUCTURE} from './views.js';

const POSITIONS_PER_TURN = 8192;
const COSTS = {header: 1, sent: 1, and: 2, or: 2, not: 2, body: 3, text: 3};

const HEADER_TEXT = headerView('header text', headerText);

/** The folded values of the fields of one name, each after a line feed; so it is empty only if there is none. */
const fieldText = (name) =>
    headerView(`text of ${name}`, (header) => {
        const fields = splitFields(header).filter((field) => field.name === name);
        return ['', ...fields.map((field) => headerText(fieldValue(field)))].join('\n');
    });

/** Those that pass `first`, and of the others those that pass `second`. */
async function either(positions, first, second) {
    const others = without(positions, await first(positions));
    return without(positions, without(others, await second(others)));
}

/** Joins what `sift(batch, ...lists of values)` keeps of each batch. */
async function siftBatches({ctx, index, isAbandoned, letOthersIn}, positions, views, sift) {
    const kept = [];
    for (const batch of batchesOf(index, positions, views)) {
        if (isAbandoned()) break;
        kept.push(await sift(batch, ...(await readViews(ctx, index, batch, views))));
        await letOthersIn();
    }
    return concatenate(kept);
}

/** @param find as for `ViewCache.sift` */
async function keepByView(search, positions, view, find) {
    const cache = new ViewCache(search.ctx, search.index, view);
    const siftLoaded = (batch, values) =>
        find(view.pack(values)).flatMap((at) => (values[at] === undefined ? [] : batch[at]));

    const found = [];
    for (let start = 0; start < positions.length; start += POSITIONS_PER_TURN) {
        const {kept, missing} = cache.sift(positions.subarray(start, start + POSITIONS_PER_TURN), find);
        found.push(kept, await siftBatches(search, missing, [view], siftLoaded));
        await search.letOthersIn();
    }
    return concatenate(found).sort();
}

const containing =
    (wanted) =>
    ({text, starts}) => {
        const places = [];
        for (let at = text.indexOf(wanted), place = 0; at >= 0; at = text.indexOf(wanted, starts[place + 1])) {
            while (starts[place + 1] <= at) place++;
            if (at + wanted.length <= starts[place + 1]) places.push(place);
        }
        return places;
    };

function keepByWrittenDay(search, positions, test) {
    return keepByView(search, positions, fieldText('date'), ({text, starts}) =>
        [...countTo(starts.length - 1)].filter((at) => test(writtenDay(text.slice(starts[at], starts[at + 1])))),
    );
}

// The commonest search, so it does without a call for each message.
function keepByFlag({index: {flags}}, positions, {bit, isSet}) {
    const kept = [];
    for (let at = 0; at < positions.length; at++) {
        if (((flags[positions[at]] & bit) !== 0) === isSet) kept.push(positions[at]);
    }
    return new Int32Array(kept);
}

async function bodyContains(ctx, {content, structure}, wanted, withHeaders) {
    for (const {start, end, decode, isHeader} of textRanges(JSON.parse(structure))) {
        if (isHeader && !withHeaders) continue;
        let text = '';
        let left = end - start;
        for await (const chunk of chunksOf(ctx, content, start, end)) {
            left -= chunk.length;
            text = text.slice(-wanted.length) + decode(chunk, left === 0);
            if (text.includes(wanted)) return true;
        }
    }
    return false;
}

async function keepByBody(search, positions, wanted, withHeaders) {
    if (wanted === '') return positions;
    const candidates = await keepByView(search, positions, GRAMS, admitting(wanted));

    return siftBatches(search, candidates, [CONTENT, STRUCTURE], async (batch, contents, structures) => {
        const kept = [];
        for (const [at, position] of batch.entries()) {
            const message = contents[at] && structures[at] && {content: contents[at], structure: structures[at]};
            if (message && (await bodyContains(search.ctx, message, wanted, withHeaders))) kept.push(position);
            await search.letOthersIn();
        }
        return kept;
    });
}

const within = (value, {from = -Infinity, below = Infinity}) => value >= from && value < below;

const FILTERS = {
    async and(search, positions, {queries}) {
        let kept = positions;
        for (const query of queries.toSorted((a, b) => (COSTS[a.kind] ?? 0) - (COSTS[b.kind] ?? 0))) {
            kept = await filter(search, kept, query);
        }
        return kept;
    },
    or: (search, positions, {queries}) =>
        either(positions, ...queries.map((query) => (some) => filter(search, some, query))),
    not: async (search, positions, {query}) => without(positions, await filter(search, positions, query)),
    uids: ({index}, positions, {list}) => keep(positions, isAmong(index.positionsOf(list()))),

    flag: keepByFlag,
    label: ({index}, positions, {matches}) => keep(positions, (at) => index.labels.get(index.uids[at])?.some(matches)),
    change: ({index}, positions, range) => keep(positions, (at) => within(index.changes[at], range)),
    size: ({index}, positions, range) => keep(positions, (at) => within(index.sizes[at], range)),
    received: ({index}, positions, range) => keep(positions, (at) => within(index.receivedAt[at], range)),
    sent: (search, positions, range) =>
        either(
            positions,
            (some) => keepByWrittenDay(search, some, (day) => day !== null && within(day, range)),
            (some) => keepByWrittenDay(search, FILTERS.received(search, some, range), (day) => day === null),
        ),

    header(search, positions, {name, text}) {
        const wanted = foldText(text) || '\n';
        return keepByView(search, positions, fieldText(name.toLowerCase()), containing(wanted));
    },
    body: (search, positions, {text}) => keepByBody(search, positions, foldText(text), false),
    text(search, positions, {text}) {
        const wanted = foldText(text);
        if (wanted === '') return positions;
        return either(
            positions,
            (some) => keepByView(search, some, HEADER_TEXT, containing(wanted)),
            (some) => keepByBody(search, some, wanted, true),
        );
    },
};

async function filter(search, positions, query) {
    await search.letOthersIn();
    return FILTERS[query.kind](search, positions, query);
}

/**
 * The positions of the messages that match.
 * @param {() => boolean} isAbandoned ends a long search early, once nobody waits for its answer
 */
export function searchFolder(ctx, index, query, isAbandoned) {
    return filter({ctx, index, isAbandoned, letOthersIn: takeTurns()}, countTo(index.count), query);
}
