import {createTurns} from '@/helpers/turns';
import {saveDraft} from './drafts';
import {draftRecord} from './localDrafts';
import {recipientsIn} from './recipients';

export function hasContent({to, cc, bcc, subject, html, quote, attachments}) {
    const texts = [subject, html.replace(/<[^>]*>/g, ''), quote];
    return texts.some((text) => text.trim()) || [...[to, cc, bcc].flatMap(recipientsIn), ...attachments].length > 0;
}

/** Saves what `read()` gives whenever asked, if it has changed, and never after the draft was sent or discarded. */
export function createAutosave(account, read, {files, isUnsaved}) {
    const inTurn = createTurns();
    let saved = isUnsaved ? null : JSON.stringify(read());
    let ended = false;

    function isDue() {
        const draft = read();
        return (
            !ended && JSON.stringify(draft) !== saved && Boolean(hasContent(draft) || draftRecord(account, draft.id))
        );
    }

    async function saveIfChanged() {
        if (!isDue()) return;
        const current = JSON.stringify(read());
        await saveDraft(account, JSON.parse(current), files);
        saved = current;
    }

    return {
        isDue,
        save: () => inTurn(saveIfChanged),
        /** Runs what sends or discards the draft. If that fails, saving goes on. */
        end: (work) =>
            inTurn(async () => {
                const result = await work();
                ended = true;
                return result;
            }),
    };
}
