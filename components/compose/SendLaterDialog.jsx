import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import * as z from 'zod';
import {MAX_MAIL_DELAY} from '@/common/limits';
import {Chip, DateTimeField, Field, FormDialog, space} from '@/components/ui';
import {snoozeTimes} from '@/helpers/mail/snoozeTimes';
import {useSubmit, useZodForm} from '@/hooks/useForm';

const schema = z.object({
    sendAt: z
        .date('send_time_past')
        .refine((date) => date > Date.now(), 'send_time_past')
        .refine((date) => date < Date.now() + MAX_MAIL_DELAY, 'send_time_far'),
});

/** Asks when to send, and gives that Date to `onDone`. */
export default function SendLaterDialog({onDone}) {
    const {t} = useTranslation('compose');
    const usual = snoozeTimes();
    const form = useZodForm(schema, {sendAt: usual[0].date});
    const submit = useSubmit(form, ({sendAt}) => onDone(sendAt));
    const chosen = Number(form.watch('sendAt'));
    return (
        <FormDialog
            form={form}
            title={t('later.title')}
            message={t('later.message')}
            confirmLabel={t('later.confirm')}
            onSubmit={submit}
            onClose={() => onDone()}
        >
            <View style={styles.usual}>
                {usual.map(({name, date}) => (
                    <Chip
                        key={name}
                        label={t(`later.${name}`)}
                        selected={Number(date) === chosen}
                        onPress={() => form.setValue('sendAt', date, {shouldValidate: true})}
                    />
                ))}
            </View>
            <Field
                form={form}
                name="sendAt"
                as={DateTimeField}
                mode="datetime"
                label={t('later.time')}
                minimumDate={new Date()}
            />
        </FormDialog>
    );
}

const styles = StyleSheet.create({
    usual: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.md},
});
