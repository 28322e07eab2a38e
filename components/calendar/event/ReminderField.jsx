import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {MAX_REMINDER_MINUTES} from '@/common/limits';
import {DAY, MINUTE} from '@/common/units';
import {prompt, Select} from '@/components/ui';
import {MORNING} from '@/helpers/calendar/days';
import {describeReminder} from '@/helpers/calendar/wording';

const CUSTOM = 'custom';
const USUAL = [0, 5, 10, 15, 30, 60, 120, 24 * 60];
const USUAL_ALL_DAY = [0, 1, 2, 7].map((days) => (days * DAY - MORNING) / MINUTE);

const typedMinutes = z
    .string()
    .trim()
    .regex(/^\d+$/, 'reminder_minutes')
    .refine((text) => text <= MAX_REMINDER_MINUTES, 'reminder_too_early');

export default function ReminderField({value, onChange, allDay, icon}) {
    const {t} = useTranslation('calendar');
    const choices = [...new Set([null, ...(allDay ? USUAL_ALL_DAY : USUAL), value])];
    const options = choices.map((minutes) => ({value: minutes, label: describeReminder(minutes, allDay)}));

    async function choose(chosen) {
        if (chosen !== CUSTOM) return onChange(chosen);
        const typed = await prompt({
            title: t('fields.reminder'),
            label: t('reminder.minutesBefore'),
            inputMode: 'numeric',
            confirmLabel: t('done'),
            schema: typedMinutes,
        });
        if (typed !== null) onChange(Number(typed));
    }

    return (
        <Select
            row
            icon={icon}
            label={t('fields.reminder')}
            value={value}
            options={[...options, {value: CUSTOM, label: t('custom')}]}
            onChange={choose}
        />
    );
}
