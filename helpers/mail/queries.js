import {IN_MEMORY} from '@/helpers/accounts/queryClient';
import {changedMessage, changedRows} from './effects';

export const CHANGE = 'mail:change';

// The first page should come fast; later ones should be few, since a refresh fetches each again.
const FIRST_PAGE = 50;
const LATER_PAGES = 150;
const KEPT_PAGES = 2;

const itemsAt = (api, path) => async () => (await api.get(path)).items;

/** The server's answers do not know yet of the changes that wait in the queue. */
function withWaitingChanges(account, answer, apply) {
    return account.queue
        .entries(CHANGE)
        .reduce((changed, {payload}) => apply(changed, new Set(payload.ids), payload.effect), answer);
}

export const changedIfAmong = (message, ids, effect) =>
    ids.has(message.id) ? changedMessage(message, effect) : message;

export const changedConversation = (messages, ids, effect) =>
    messages.map((message) => changedIfAmong(message, ids, effect)).filter(({purged}) => !purged);

export const mailboxesQuery = ({api}) => ({queryKey: ['mail', 'mailboxes'], queryFn: itemsAt(api, '/mailboxes')});

export const cachedMailbox = (account, mailboxId) =>
    account.queryClient.getQueryData(mailboxesQuery(account).queryKey)?.find(({id}) => id === mailboxId);

export const foldersQuery = ({api}, mailboxId) => ({
    queryKey: ['mail', 'folders', mailboxId],
    queryFn: itemsAt(api, `/mailboxes/${mailboxId}/folders`),
});

export const cachedFolders = (account, mailboxId) =>
    account.queryClient.getQueryData(foldersQuery(account, mailboxId).queryKey) ?? [];

export const loadFolders = (account, mailboxId) =>
    account.queryClient.ensureQueryData(foldersQuery(account, mailboxId));

/** @param {{folder: string, labelId?: string, q?: string, threads?: boolean}} filter */
export const listQuery = (account, mailboxId, filter, laterPages = LATER_PAGES) => ({
    queryKey: ['mail', 'list', mailboxId, filter],
    ...(filter.q ? IN_MEMORY : {meta: {keptPages: KEPT_PAGES}}),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    async queryFn({pageParam: cursor, signal}) {
        const params = {...filter, cursor, limit: cursor ? laterPages : FIRST_PAGE};
        const [page, folders] = await Promise.all([
            account.api.get(`/mailboxes/${mailboxId}/messages`, {params, signal}),
            loadFolders(account, mailboxId),
        ]);
        const apply = (rows, ids, effect) => changedRows(rows, ids, effect, {filter, folders});
        return {...page, items: withWaitingChanges(account, page.items, apply)};
    },
});

export const messageQuery = (account, id) => ({
    queryKey: ['mail', 'message', id],
    queryFn: async () =>
        withWaitingChanges(account, await account.api.get(`/messages/${encodeURIComponent(id)}`), changedIfAmong),
});

export const conversationQuery = (account, {mailboxId, threadId}) => ({
    queryKey: ['mail', 'conversation', mailboxId, threadId],
    async queryFn() {
        const {items} = await account.api.get(`/mailboxes/${mailboxId}/threads/${threadId}`);
        return withWaitingChanges(account, items, changedConversation);
    },
});

/** Fetches again what is on the screen, and marks the rest to be fetched when it is next shown. */
export function refreshMail({queryClient}) {
    return queryClient.invalidateQueries({queryKey: ['mail']});
}

/** For a list that is left: it will open at its top, so the pages far below need not be fetched again. */
export function dropLaterPages({queryClient}, queryKey, kept = KEPT_PAGES) {
    const {pages, pageParams} = queryClient.getQueryData(queryKey) ?? {pages: []};
    if (pages.length <= kept) return;
    queryClient.setQueryData(queryKey, {
        pages: pages.slice(0, kept),
        pageParams: pageParams.slice(0, kept),
    });
    queryClient.invalidateQueries({queryKey, refetchType: 'none'});
}
