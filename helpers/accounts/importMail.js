import i18next from 'i18next';
import {HOUR} from '@/common/units';
import {errorText} from '../errorText';

// A zip can be read only once all of it has arrived, so the answer may come long after the last byte.
const PATIENCE = 2 * HOUR;

/** Uploads an mbox, an .eml or a zip, and returns the report in the form that the import dialog shows. */
export async function importMail({api, realtime}, {mailboxId, folder, file, signal, onProgress}) {
    let share = 0;
    let note;
    const stopCounting = realtime.on('mail:import', (counts) => {
        if (counts.mailboxId !== mailboxId) return;
        note = i18next.t('importing.added', {count: counts.imported});
        onProgress(share, note);
    });

    const upload = {
        file,
        fields: {folder},
        signal,
        patience: PATIENCE,
        onProgress: (sent) => onProgress((share = sent), note),
    };
    const report = await api.upload(`/mailboxes/${mailboxId}/import`, upload).finally(stopCounting);
    return {
        added: report.imported,
        duplicates: report.skipped,
        skippedCount: report.failed,
        skipped: report.problems.map(({name, code, reason}) => ({
            name,
            reason: errorText({status: 400, code, message: reason}),
        })),
    };
}
