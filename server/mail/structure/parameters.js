import {joinTokens, tokenize} from './headers.js';

const percentEncode = (text) =>
    text.replace(/[^\w.-]/g, (byte) => `%${byte.charCodeAt(0).toString(16).toUpperCase().padStart(2, '0')}`);

/** Joins a value that was split over `name*0`, `name*1*` and so on (RFC 2231 §3), and leaves it encoded. */
function joinContinuations(parameters) {
    const whole = [];
    const split = new Map();
    for (const [key, value] of parameters) {
        const [, name, number, encoded] = /^([^*]+)\*(\d+)(\*)?$/.exec(key) ?? [];
        if (name && !split.has(name)) split.set(name, []);
        if (name) split.get(name).push({number, encoded, value});
        else whole.push([key, value]);
    }
    for (const [name, pieces] of split) {
        pieces.sort((a, b) => a.number - b.number);
        if (pieces.some(({encoded}) => encoded)) {
            const text = pieces.map(({encoded, value}) => (encoded ? value : percentEncode(value))).join('');
            whole.push([`${name}*`, pieces[0].encoded ? text : `''${text}`]);
        } else {
            whole.push([name, pieces.map(({value}) => value).join('')]);
        }
    }
    return whole;
}

/** Reads a field like Content-Type into its lower-case `value` and its `parameters`, as `[name, value]` pairs. */
export function readParameterized(text = '') {
    const groups = [[]];
    for (const token of tokenize(text, ';=')) {
        if (token.kind === ';') groups.push([]);
        else if (token.kind !== 'comment') groups.at(-1).push(token);
    }
    const [head, ...rest] = groups;
    const parameters = rest
        .filter((tokens) => tokens[1]?.kind === '=')
        .map((tokens) => [tokens[0].text.toLowerCase(), joinTokens(tokens.slice(2))]);
    const value = head.map((token) => token.text.toLowerCase()).join('');
    return {value, parameters: joinContinuations(parameters)};
}

export const parameterOf = (part, wanted) => part.parameters.find(([name]) => name === wanted)?.[1];
