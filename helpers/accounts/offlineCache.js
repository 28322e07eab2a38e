import debounce from 'lodash.debounce';
import {OFFLINE_CACHE} from '@/common/limits';
import {KB, SECOND} from '@/common/units';
import {isGone} from '../api/errors';
import {decodeJson, encodeJson} from '../storage/json';
import {STALE_TIME} from './queryClient';

const INDEX = 'offlineCache.v1';
const BLOBS = 'answer-';
// The first screen waits only for the latest small answers that a screen has used, so a full cache does not slow it.
const AT_START = {answers: 48, bytesEach: 256 * KB};
const BATCH = 32;
const KEPT_PAGES = 6;

export const LONGEST_SAVE_DELAY = SECOND / 2;

const isKept = ({meta, queryKey}) => meta?.persist !== false && queryKey[0] !== 'decrypted';
const newestFirst = (index) => Object.entries(index).sort(([, one], [, other]) => other.updatedAt - one.updatedAt);

function encode({state: {data}, meta}) {
    if (data instanceof Uint8Array) return data;
    if (!data?.pageParams) return encodeJson(data);
    const pages = meta?.keptPages ?? KEPT_PAGES;
    return encodeJson({pages: data.pages.slice(0, pages), pageParams: data.pageParams.slice(0, pages)});
}

/**
 * Keeps a query client's answers in the account's encrypted storage, each by itself, so that a change costs
 * only its own size. Storage that fails or is full costs nothing but the offline copy.
 * @returns `{restored, save, stop}` once the latest answers are back; asking for `restored` brings the rest
 */
export async function keepOffline(queryClient, {store, blobs, exclusively}, limits = OFFLINE_CACHE) {
    const cache = queryClient.getQueryCache();
    const unsaved = new Set();
    const touched = new Set();
    const seen = new WeakSet();
    // What each blob holds, so that an answer that comes back unchanged is not written again.
    const contents = new Map();
    let restoring = false;
    let restoringRest;
    let stopped = false;

    async function restore([hash, {queryKey, blob, isBytes, updatedAt}]) {
        const bytes = await blobs.get(blob);
        if (!bytes || stopped || touched.has(hash)) return;
        const data = isBytes ? bytes : decodeJson(bytes);
        contents.set(blob, data);
        restoring = true;
        // Whatever happened while the app was closed went unheard, so nothing comes back as fresh.
        queryClient.setQueryData(queryKey, data, {updatedAt: Math.min(updatedAt, Date.now() - STALE_TIME)});
        restoring = false;
    }

    function makeRoom(index) {
        let kept = {answers: 0, unseen: 0, bytes: 0};
        for (const [hash, {size, isUnseen}] of newestFirst(index)) {
            const withIt = {
                answers: kept.answers + 1,
                unseen: kept.unseen + (isUnseen ? 1 : 0),
                bytes: kept.bytes + size,
            };
            const isOver = Object.keys(limits).some((name) => withIt[name] > limits[name]);
            const query = cache.get(hash);
            if (!isOver || query?.getObserversCount() > 0) {
                kept = withIt;
                continue;
            }
            delete index[hash];
            if (query) cache.remove(query);
        }
    }

    async function writeAnswer(query, before) {
        const {data, dataUpdatedAt: updatedAt} = query.state;
        const isUnseen = (!before || before.isUnseen) && !seen.has(query);
        if (contents.get(before?.blob) === data) return {...before, updatedAt, isUnseen};
        const blob = BLOBS + crypto.randomUUID();
        const bytes = encode(query);
        await blobs.put(blob, bytes);
        contents.set(blob, data);
        return {queryKey: query.queryKey, blob, size: bytes.length, isBytes: bytes === data, updatedAt, isUnseen};
    }

    async function write() {
        await store.refresh();
        const index = {...store.get(INDEX)};
        for (const hash of [...unsaved]) {
            unsaved.delete(hash);
            const query = cache.get(hash);
            if (query?.state.data !== undefined && isKept(query)) index[hash] = await writeAnswer(query, index[hash]);
            else delete index[hash];
        }
        makeRoom(index);
        await store.set(INDEX, index);
        const listed = new Set(Object.values(index).map(({blob}) => blob));
        for (const blob of await blobs.keys(BLOBS)) {
            if (listed.has(blob)) continue;
            contents.delete(blob);
            await blobs.remove(blob);
        }
    }

    const save = () => exclusively(INDEX, write).catch(() => {});
    const saveSoon = debounce(save, 150, {maxWait: LONGEST_SAVE_DELAY});

    const unsubscribe = cache.subscribe(({type, action, query}) => {
        const changesData = type === 'removed' || action?.type === 'success' || isGone(action?.error);
        const isFirstUse = type === 'observerAdded' && !seen.has(query) && seen.add(query);
        const becomesSeen =
            isFirstUse && query.state.data !== undefined && store.get(INDEX)?.[query.queryHash]?.isUnseen;
        if (!(changesData || becomesSeen) || restoring || !isKept(query)) return;
        unsaved.add(query.queryHash);
        touched.add(query.queryHash);
        saveSoon();
    });

    async function restoreInBatches(entries) {
        for (let at = 0; at < entries.length && !stopped; at += BATCH) {
            await Promise.allSettled(entries.slice(at, at + BATCH).map(restore));
        }
    }

    const stored = newestFirst(store.get(INDEX) ?? {});
    const first = stored
        .filter(([, {size, isUnseen}]) => !isUnseen && size <= AT_START.bytesEach)
        .slice(0, AT_START.answers);
    await Promise.allSettled(first.map(restore));

    return {
        get restored() {
            return (restoringRest ??= restoreInBatches(stored.filter((entry) => !first.includes(entry))));
        },
        save,
        stop() {
            stopped = true;
            unsubscribe();
            saveSoon.cancel();
        },
    };
}
