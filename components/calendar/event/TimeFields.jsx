import {useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {followStart} from '@/common/calendar/repeats';
import FieldLine from '@/components/forms/FieldLine';
import {Field, Section, Select, SwitchRow} from '@/components/ui';
import {deviceZone} from '@/helpers/calendar/days';
import {zoneOptions} from '@/helpers/calendar/zoneNames';
import RepeatField from './RepeatField';
import WallTimeField from './WallTimeField';

const AS_EDIT = {shouldDirty: true, shouldValidate: true};

export default function TimeFields({form}) {
    const {t} = useTranslation('calendar');
    const [allDay, start, end, timeZone] = useWatch({
        control: form.control,
        name: ['allDay', 'start', 'end', 'timeZone'],
    });
    const zones = useMemo(
        () => [...zoneOptions(timeZone, deviceZone()), {value: null, label: t('floating'), hint: t('floatingHint')}],
        [t, timeZone],
    );

    // The rule is moved from where it was chosen: a date passes through other days while it is typed.
    const [anchor, setAnchor] = useState({repeat: form.getValues('repeat'), start});
    function moveAlong(newStart) {
        form.setValue('end', newStart + Math.max(0, end - start), AS_EDIT);
        if (anchor.repeat) form.setValue('repeat', followStart(anchor.repeat, anchor.start, newStart), AS_EDIT);
    }

    const mode = allDay ? 'date' : 'datetime';
    return (
        <>
            <FieldLine widths={[240, 240]}>
                <Field
                    form={form}
                    name="start"
                    as={WallTimeField}
                    mode={mode}
                    label={t('fields.start')}
                    onChange={moveAlong}
                />
                <Field
                    form={form}
                    name="end"
                    as={WallTimeField}
                    mode={mode}
                    label={t('fields.end')}
                    onChange={() => form.trigger('end')}
                />
            </FieldLine>
            <Section>
                <Field form={form} name="allDay" as={SwitchRow} icon="sunny-outline" title={t('allDay')} />
                {!allDay && (
                    <Field
                        form={form}
                        name="timeZone"
                        as={Select}
                        row
                        icon="globe-outline"
                        label={t('fields.timeZone')}
                        options={zones}
                    />
                )}
                <Field
                    form={form}
                    name="repeat"
                    as={RepeatField}
                    icon="repeat-outline"
                    start={start}
                    timeZone={timeZone}
                    onChange={(repeat) => setAnchor({repeat, start})}
                />
            </Section>
        </>
    );
}
