import {foldText} from '@/common/mail/words';
import {distinct, isDeliverable} from './recipients';

const MOST_PEOPLE = 6;
const MOST_LISTS = 2;

export const correspondentsQuery = (account) => ({
    queryKey: ['correspondents'],
    queryFn: async ({signal}) => (await account.api.get('/correspondents', {params: {limit: 2000}, signal})).items,
});

const findable = (entry, text) => ({...entry, text: ` ${foldText(text)}`});

/** Everyone who can be suggested: first those the user writes to most, under their contact's name, then contacts. */
export function buildDirectory({contacts, correspondents, lists}) {
    const known = new Map();
    for (const {address, name} of correspondents) known.set(address.toLowerCase(), {address, name});
    for (const {name, emails} of contacts) {
        for (const address of emails) known.set(address.toLowerCase(), {address, name: name === emails[0] ? '' : name});
    }
    return {
        people: [...known.values()].map((person) => findable(person, `${person.name} ${person.address}`)),
        lists: lists.map((list) => findable(list, list.name)),
        personAt: (address) => known.get(address) ?? {name: '', address},
    };
}

/** Those in which each typed word starts a word, then those that hold them anywhere. */
function bestMatches(entries, words) {
    const found = entries.filter(({text}) => words.every((word) => text.includes(word)));
    const startsWords = ({text}) => words.every((word) => text.includes(` ${word}`));
    return [...found.filter(startsWords), ...found.filter((entry) => !startsWords(entry))];
}

/** @returns {{id, name, address?, recipients}[]} people, then mailing lists, which have no address */
export function suggest(directory, typed, chosen) {
    const words = foldText(typed).trim().split(/\s+/);
    const lists = bestMatches(directory.lists, words).slice(0, MOST_LISTS);
    const best = bestMatches(directory.people, words).slice(0, chosen.length + 2 * MOST_PEOPLE);
    const people = distinct(best, chosen).filter(isDeliverable).slice(0, MOST_PEOPLE);
    return [
        ...people.map(({name, address}) => ({id: address, name, address, recipients: [{name, address}]})),
        ...lists.map(({id, name, memberEmails}) => ({id, name, recipients: memberEmails.map(directory.personAt)})),
    ];
}
