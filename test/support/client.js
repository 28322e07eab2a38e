export {createClient} from '../../dev/client.js';

/** The items of all pages of a list, whose path has a query already. */
export async function everyItem(api, path) {
    const found = [];
    for (let page = {nextCursor: ''}; page.nextCursor !== null; found.push(...page.items)) {
        page = await api.get(page.nextCursor ? `${path}&cursor=${encodeURIComponent(page.nextCursor)}` : path);
    }
    return found;
}
