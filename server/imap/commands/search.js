// RFC 3501 §6.4.4, with RETURN as in RFC 4731 and MODSEQ as in RFC 7162 §3.1.5.
import {searchFolder} from '../../mail/openFolders/search.js';
import {readSearchKeys} from '../syntax/searchKeys.js';
import {formatSet} from '../syntax/sequenceSet.js';

const RETURNS = {
    MIN: (numbers) => numbers[0],
    MAX: (numbers) => numbers.at(-1),
    ALL: formatSet,
    COUNT: (numbers) => numbers.length,
};

const highestChange = (index, positions) => positions.reduce((highest, at) => Math.max(highest, index.changes[at]), 0);

function writePlain(output, {usesModseq}, {index, positions, numberAt}) {
    output.text('* SEARCH');
    for (let at = 0; at < positions.length; at++) output.text(' ').number(numberAt(positions[at]));
    output.text(usesModseq && positions.length > 0 ? ` (MODSEQ ${highestChange(index, positions)})\r\n` : '\r\n');
}

function writeExtended(output, {tag, byUid, returns, usesModseq}, {index, positions, numberAt}) {
    const numbers = positions.map(numberAt);
    const wanted = Object.keys(RETURNS).filter((name) => returns.includes(name));
    const given = wanted.filter((name) => name === 'COUNT' || numbers.length > 0);
    const words = [`ESEARCH (TAG "${tag}")`, ...(byUid ? ['UID'] : [])];
    words.push(...given.map((name) => `${name} ${RETURNS[name](numbers)}`));
    if (usesModseq && numbers.length > 0) {
        // RFC 4731 §3.2: asked only for the ends, we give the highest change among those.
        const onlyEnds = wanted.every((name) => name === 'MIN' || name === 'MAX');
        words.push('MODSEQ', highestChange(index, onlyEnds ? wanted.map((end) => RETURNS[end](positions)) : positions));
    }
    output.text(`* ${words.join(' ')}\r\n`);
}

async function readReturns(reader) {
    if (!reader.take(' RETURN ')) return null;
    const returns = await reader.list(() => reader.word(Object.keys(RETURNS)));
    return returns.length > 0 ? returns : ['ALL'];
}

export default {
    state: 'selected',
    takesUids: true,

    async parse(reader, {selection}) {
        return {returns: await readReturns(reader), ...(await readSearchKeys(reader.space(), selection))};
    },

    async run(session, request) {
        const {ctx, connection, selection} = session;
        if (request.usesModseq) session.enableCondstore();
        const {index} = await selection.read();
        // RFC 7162 §3.2.10.2: even UID SEARCH may name messages by number.
        await selection.report(index, {keepNumbers: !request.byUid || request.usesNumbers});

        const positions = await searchFolder(ctx, index, request.query, () => connection.isClosed);
        const numberAt = request.byUid ? (at) => index.uids[at] : selection.numbering(index);
        const write = request.returns ? writeExtended : writePlain;
        write(connection.output, request, {index, positions, numberAt});
    },
};
