import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import * as z from 'zod';
import {weekdayOf, WEEKDAYS} from '@/common/calendar/repeats';
import {startOfDay} from '@/common/calendar/zones';
import {Chip, Field, FieldFrame, FormDialog, Select, space, useFontScale} from '@/components/ui';
import {dayOfMonth, weekOf} from '@/helpers/calendar/days';
import {firstWeekday} from '@/helpers/calendar/firstWeekday';
import {FREQUENCIES, monthlyWays, toRule} from '@/helpers/calendar/repeatChoices';
import {describeMonthlyWay, weekdayName} from '@/helpers/calendar/wording';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import WallTimeField from './WallTimeField';

const isCount = (text) => /^\s*[1-9]\d{0,2}\s*$/.test(text);
const blame = (field, message) => ({path: [field], message});

const choicesFrom = (start) =>
    z
        .looseObject({})
        .refine(({interval}) => isCount(interval), blame('interval', 'repeat_count'))
        .refine(
            ({frequency, weekdays}) => frequency !== 'WEEKLY' || weekdays.length > 0,
            blame('weekdays', 'repeat_no_day'),
        )
        .refine(({ends, count}) => ends !== 'after' || isCount(count), blame('count', 'repeat_count'))
        .refine(
            ({ends, lastDay}) => ends !== 'on' || lastDay >= startOfDay(start),
            blame('lastDay', 'event_ends_early'),
        );

function WeekdaysField({value, onChange, ...frame}) {
    const toggle = (day) => onChange(value.includes(day) ? value.filter((other) => other !== day) : [...value, day]);
    const days = weekOf(0, firstWeekday()).map(weekdayOf);
    return (
        <FieldFrame label={frame.label} error={frame.error}>
            <View style={styles.days}>
                {days.map((day) => (
                    <Chip
                        key={day}
                        label={weekdayName(day, 'short')}
                        accessibilityLabel={weekdayName(day)}
                        selected={value.includes(day)}
                        onPress={() => toggle(day)}
                    />
                ))}
            </View>
        </FieldFrame>
    );
}

export default function RepeatDialog({choices, start, onDone}) {
    const {t} = useTranslation('calendar');
    const form = useZodForm(choicesFrom(start), {...choices, weekStart: choices.weekStart ?? WEEKDAYS[firstWeekday()]});
    const half = [styles.half, {flexBasis: 110 * useFontScale()}];
    const submit = useSubmit(form, (values) => onDone(toRule(values, start)));
    const {frequency, interval, ends} = useWatch({control: form.control});

    const units = FREQUENCIES.map((value) => ({
        value,
        label: t(`repeat.unit.${value}`, {count: Number(interval) || 1}),
    }));
    const ways = monthlyWays(start).map((value) => ({value, label: describeMonthlyWay(value, dayOfMonth(start))}));
    const endings = ['never', 'on', 'after'].map((value) => ({value, label: t(`repeat.ends.${value}`)}));

    return (
        <FormDialog
            form={form}
            title={t('fields.repeat')}
            confirmLabel={t('done')}
            onSubmit={submit}
            onClose={() => onDone()}
        >
            <View style={styles.pair}>
                <Field
                    form={form}
                    name="interval"
                    label={t('repeat.interval')}
                    inputMode="numeric"
                    selectTextOnFocus
                    style={half}
                />
                <Field
                    form={form}
                    name="frequency"
                    as={Select}
                    label={t('repeat.frequency')}
                    options={units}
                    style={half}
                />
            </View>
            {frequency === 'WEEKLY' && (
                <Field form={form} name="weekdays" as={WeekdaysField} label={t('repeat.weekdays')} />
            )}
            {frequency === 'MONTHLY' && (
                <Field form={form} name="monthlyBy" as={Select} label={t('views.day')} options={ways} />
            )}
            <Field form={form} name="ends" as={Select} label={t('repeat.ending')} options={endings} />
            {ends === 'on' && (
                <Field form={form} name="lastDay" as={WallTimeField} mode="date" label={t('repeat.lastDay')} />
            )}
            {ends === 'after' && (
                <Field form={form} name="count" label={t('repeat.count')} inputMode="numeric" selectTextOnFocus />
            )}
        </FormDialog>
    );
}

const styles = StyleSheet.create({
    half: {flexGrow: 1, flexShrink: 1},
    pair: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
    days: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.md},
});
