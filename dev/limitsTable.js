// `npm run docs:limits`: writes docs/limits.md from common/limits.js. With --check it only compares.
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {ROOT} from './environment.js';

const PAGE = path.join(ROOT, 'docs/limits.md');
const INTRODUCTION = `# Limits

Past a limit, Letterlock refuses with a message that names it, unless the row says what happens instead. This table is
made from \`common/limits.js\`. Storage, sign-ups and recipients a day are [settings](operations.md#settings).

| Limit | Value | What it covers, and why |
| --- | --- | --- |
`;

const timeInWords = (_, count = '1', unit) => `${count} ${unit.toLowerCase()}${count === '1' ? '' : 's'}`;

function inWords(expression) {
    return expression
        .replace(/\{count: (.+), window: (.+)\}/, '$1 in $2')
        .replace(/(?:(\d+) \* )?\b(SECOND|MINUTE|HOUR|DAY)\b/g, timeInWords)
        .replace(/ \* ([KMG]B)\b/g, ' $1')
        .replace(/(\d)_(?=\d)/g, '$1,')
        .replace(/[[\]{}]/g, '')
        .replaceAll('*', '×');
}

const source = readFileSync(path.join(ROOT, 'common/limits.js'), 'utf8');
const entries = source.matchAll(
    /^\/\/ (?<heading>.+)\n\n|^(\/\*\* (?<reason>.+) \*\/\n)?export const (?<name>\w+) = (?<value>.+);/gm,
);
const rows = Array.from(entries, ({groups: {heading, reason, name, value}}) => {
    if (heading) return `| **${heading}** | | |\n`;
    if (!reason) throw new Error(`${name} needs its reason, in one line above it.`);
    return `| \`${name}\` | ${inWords(value)} | ${reason} |\n`;
});
const page = INTRODUCTION + rows.join('');

if (!process.argv.includes('--check')) writeFileSync(PAGE, page);
else if (readFileSync(PAGE, 'utf8') !== page)
    throw new Error('docs/limits.md is out of date. Run: npm run docs:limits');
