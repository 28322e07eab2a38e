import i18next from 'i18next';
import {name as nameSchema} from '@/common/schemas';
import {MINUTE} from '@/common/units';
import {confirm, goBack, pickFiles, prompt, runImport} from '@/components/ui';
import {refreshCalendars} from '@/helpers/calendar/queries';
import {discardFile} from '@/helpers/files/files';
import {saveFile} from '@/helpers/files/handOver';

// The largest file is stored in about this time on a slow server, after its last byte has arrived.
const IMPORT_PATIENCE = 5 * MINUTE;

const t = (key, values) => i18next.t(key, {ns: 'calendar', ...values});
const pathOf = ({id}) => `/calendars/${id}`;

export async function changeCalendar(account, calendar, changes) {
    await account.api.patch(pathOf(calendar), changes);
    await refreshCalendars(account);
}

export function renameCalendar(account, calendar) {
    const onSubmit = (name) => changeCalendar(account, calendar, {name});
    return prompt({
        title: t('settings.rename'),
        label: t('name'),
        initialValue: calendar.name,
        schema: nameSchema,
        onSubmit,
    });
}

export async function setPublished(account, calendar, published) {
    await account.api[published ? 'post' : 'delete'](`${pathOf(calendar)}/public`);
    await refreshCalendars(account);
}

export async function importEvents(account, calendar) {
    const [file] = await pickFiles({multiple: false});
    if (!file) return;
    const upload = (options) =>
        account.api.upload(`${pathOf(calendar)}/import`, {file, patience: IMPORT_PATIENCE, ...options});
    await runImport({title: t('settings.importing', {name: calendar.name}), upload});
    discardFile(file);
    await refreshCalendars(account);
}

export async function exportEvents({api}, calendar) {
    await saveFile(
        await api.download(`${pathOf(calendar)}/export`, {name: `${calendar.name}.ics`, mime: 'text/calendar'}),
    );
}

export async function deleteCalendar(account, calendar) {
    const agreed = await confirm({
        title: t('settings.deleteTitle', {name: calendar.name}),
        message: t(calendar.workspaceId ? 'settings.deleteShared' : 'settings.deleteOwn'),
        confirmLabel: t('delete'),
        destructive: true,
    });
    if (!agreed) return;
    await account.api.delete(pathOf(calendar));
    goBack('/calendar');
    await refreshCalendars(account);
}
