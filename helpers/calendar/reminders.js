import {createTurns} from '../turns';
import {setAlarms} from './alarmClock';
import {localWall} from './days';
import {eventHref} from './links';
import {remindersQuery} from './queries';
import {describeSpan, titleOf} from './wording';

const inTurn = createTurns();

function toAlarm(account, reminder) {
    const {id, start, end, allDay, location, dueAt} = reminder;
    const when = describeSpan({from: localWall(start), to: localWall(end)}, allDay).join(', ');
    return {
        key: `${id} ${start}`,
        at: Date.parse(dueAt),
        title: titleOf(reminder),
        body: location ? `${when}\n${location}` : when,
        data: {accountId: account.id, href: eventHref(reminder)},
    };
}

/** Has the device announce these reminders of the account, in place of those that it knew. */
export function announceReminders(account, reminders) {
    return inTurn(() => {
        const alarms = reminders.map((reminder) => toAlarm(account, reminder));
        return setAlarms(
            `reminder ${account.id}`,
            alarms.filter(({at}) => at > Date.now()),
        );
    });
}

/** For the background task, so that events made elsewhere ring on a phone whose app stays closed. */
export async function catchUpOnReminders(account) {
    await announceReminders(account, await account.queryClient.fetchQuery(remindersQuery(account)));
}
