import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';
import {catchUpOnReminders} from '@/helpers/calendar/reminders';
import {loadDevice} from '@/helpers/start';
import {catchUp} from './catchUp';

const TASK = 'check-mail';
// The shortest that Android allows, in minutes. The phone decides when the task really runs.
const MINIMUM_INTERVAL = 15;

// The phone may start the app for this task alone, with no screen, so it is defined when the bundle loads.
defineTask(TASK, async () => {
    const accounts = await loadDevice();
    const checks = await Promise.allSettled(
        accounts.flatMap((account) => [catchUp(account), catchUpOnReminders(account)]),
    );
    return checks.every(({status}) => status === 'fulfilled')
        ? BackgroundTaskResult.Success
        : BackgroundTaskResult.Failed;
});

export const scheduleBackgroundCheck = () => registerTaskAsync(TASK, {minimumInterval: MINIMUM_INTERVAL});
