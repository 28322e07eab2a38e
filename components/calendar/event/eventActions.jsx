import i18next from 'i18next';
import {Platform} from 'react-native';
import {Button, confirm, Dialog, present} from '@/components/ui';
import {deviceZone} from '@/helpers/calendar/days';
import {guestsOf} from '@/helpers/calendar/eventForm';
import {refreshEvents} from '@/helpers/calendar/queries';
import {notificationPermission, requestNotificationPermission} from '@/helpers/notifications';

const SCOPES = ['this', 'following', 'all'];

const t = (key) => i18next.t(key, {ns: 'calendar'});

function ScopeDialog({title, message, scopes, destructive, onDone}) {
    return (
        <Dialog
            title={title}
            message={message}
            onClose={() => onDone()}
            actions={[{label: t('cancel'), onPress: () => onDone()}]}
        >
            {scopes.map((scope) => (
                <Button
                    key={scope}
                    variant="tinted"
                    destructive={destructive}
                    title={t(`scope.${scope}`)}
                    onPress={() => onDone(scope)}
                />
            ))}
        </Dialog>
    );
}

/** Someone invited to another's meeting, who changes nothing in it but their own answer and reminder. */
export const isGuest = (event, calendar) => Boolean(event.myStatus) && !calendar?.workspaceId;

/**
 * Asks which occurrences of a repeating event are meant. An attendee cannot split another's series.
 * @returns {Promise<'this' | 'following' | 'all' | undefined>} undefined if the user cancelled
 */
export async function askScope(event, {without, ...dialog}) {
    const scopes = SCOPES.filter((scope) => scope !== without && !(scope === 'following' && event.myStatus));
    return event.recurrenceId && scopes.length > 1 ? present(ScopeDialog, {...dialog, scopes}) : 'all';
}

/** @returns {Promise<boolean>} whether the user went through with it */
export async function deleteEvent(account, event, calendar) {
    const toldOthers = guestsOf(event).length > 0 && t('deleting.tellsGuests');
    const message = event.cancelled
        ? undefined
        : isGuest(event, calendar)
          ? t('deleting.declines')
          : toldOthers || t('deleting.forGood');
    const question = {title: t('deleting.title'), message, destructive: true};
    const scope = event.recurrenceId
        ? await askScope(event, question)
        : (await confirm({...question, confirmLabel: t('delete')})) && 'all';
    if (!scope) return false;
    await account.api.delete(`/events/${event.id}`, {params: {scope, recurrenceId: event.recurrenceId}});
    refreshEvents(account);
    return true;
}

export async function answerEvent(account, event, status) {
    const scope = await askScope(event, {title: t('scope.answer')});
    if (!scope) return;
    await account.api.post(`/events/${event.id}/answer`, {
        status,
        recurrenceId: scope === 'this' ? event.recurrenceId : null,
    });
    await refreshEvents(account);
}

export async function retryMail(account, event) {
    await account.api.post(`/events/${event.id}/retry`);
    await refreshEvents(account);
}

/** A phone needs permission to ring, and an all-day reminder needs the calendar to have a zone. */
export async function prepareForReminders(account, calendar) {
    if (calendar?.right === 'manage' && !calendar.timeZone) {
        await account.api.patch(`/calendars/${calendar.id}`, {timeZone: deviceZone()});
    }
    if (Platform.OS !== 'web' && (await notificationPermission()) === 'undetermined') {
        await requestNotificationPermission();
    }
}
