import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {DateTimeField, Field, FormDialog, ListRow, Sheet} from '@/components/ui';
import {formatDate} from '@/helpers/format';
import {snoozeTimes} from '@/helpers/mail/snoozeTimes';
import {useSubmit, useZodForm} from '@/hooks/useForm';

const ICONS = {
    evening: 'moon-outline',
    tomorrow: 'sunny-outline',
    weekend: 'cafe-outline',
    nextWeek: 'briefcase-outline',
};
const DAY_AND_TIME = {weekday: 'short', hour: 'numeric', minute: '2-digit'};

const chosenTime = z.object({until: z.date().refine((date) => date > new Date(), 'snooze_in_past')});

/** For `present`: answers with the time at which the mail should come back. */
export default function SnoozePicker({onDone}) {
    const {t} = useTranslation('mail');
    const [times] = useState(() => snoozeTimes());
    const [choosing, setChoosing] = useState(false);
    if (choosing) return <OwnTime suggestion={times[0].date} onDone={onDone} />;

    return (
        <Sheet title={t('snooze.title')} onClose={() => onDone()}>
            {times.map(({name, date}) => (
                <ListRow
                    key={name}
                    icon={ICONS[name]}
                    title={t(`snooze.${name}`)}
                    value={formatDate(date, DAY_AND_TIME)}
                    onPress={() => onDone(date)}
                />
            ))}
            <ListRow icon="calendar-outline" title={t('snooze.choose')} onPress={() => setChoosing(true)} />
        </Sheet>
    );
}

function OwnTime({suggestion, onDone}) {
    const {t} = useTranslation('mail');
    const form = useZodForm(chosenTime, {until: suggestion});
    const submit = useSubmit(form, ({until}) => onDone(until));
    return (
        <FormDialog
            form={form}
            title={t('snooze.title')}
            confirmLabel={t('snooze.action')}
            onSubmit={submit}
            onClose={() => onDone()}
        >
            <Field form={form} name="until" as={DateTimeField} label={t('snooze.time')} />
        </FormDialog>
    );
}
