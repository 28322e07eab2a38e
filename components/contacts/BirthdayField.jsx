import {useTranslation} from 'react-i18next';
import FieldLine from '@/components/forms/FieldLine';
import {Select, Text, TextField} from '@/components/ui';
import {formatDate} from '@/helpers/format';
import FieldGroup from './FieldGroup';

const monthName = (month) => formatDate(Date.UTC(2000, month - 1), {month: 'long', timeZone: 'UTC'});

/** Three fields and not a date picker, since many birthdays are known without their year. */
export default function BirthdayField({value, onChange, error, ref}) {
    const {t} = useTranslation('contacts');
    const months = Array.from({length: 13}, (_, month) => ({
        value: month,
        label: month ? monthName(month) : t('noMonth'),
    }));
    const part = (name) => ({
        label: t(`fields.${name}`),
        value: value[name],
        onChange: (next) => onChange({...value, [name]: next}),
    });
    return (
        <FieldGroup title={t('fields.birthday')}>
            <FieldLine widths={[56, 130, 120]}>
                <TextField ref={ref} {...part('day')} inputMode="numeric" maxLength={2} />
                <Select {...part('month')} options={months} />
                <TextField {...part('year')} inputMode="numeric" maxLength={4} />
            </FieldLine>
            {Boolean(error) && (
                <Text role="alert" variant="footnote" color="error">
                    {error}
                </Text>
            )}
        </FieldGroup>
    );
}
