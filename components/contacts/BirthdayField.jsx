import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Select, Text, TextField} from '@/components/ui';
import {formatDate} from '@/helpers/format';
import FieldGroup, {FieldLine} from './FieldGroup';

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
            <FieldLine>
                <TextField ref={ref} {...part('day')} inputMode="numeric" maxLength={2} style={styles.day} />
                <Select {...part('month')} options={months} style={styles.month} />
                <TextField {...part('year')} inputMode="numeric" maxLength={4} style={styles.year} />
            </FieldLine>
            {Boolean(error) && (
                <Text role="alert" variant="footnote" color="error">
                    {error}
                </Text>
            )}
        </FieldGroup>
    );
}

const styles = StyleSheet.create({
    day: {flexGrow: 1, flexBasis: 56},
    month: {flexGrow: 3, flexBasis: 130},
    year: {flexGrow: 1, flexBasis: 120},
});
