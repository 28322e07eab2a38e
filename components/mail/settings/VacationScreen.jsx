import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {vacation} from '@/common/mail/ruleSchemas';
import {DateTimeField, Field, Section, SwitchRow} from '@/components/ui';
import {useMailboxActions} from '@/hooks/mail/useMailboxSettings';
import {useZodForm} from '@/hooks/useForm';
import SettingForm from './SettingForm';
import WithMailbox from './WithMailbox';

export default function VacationScreen() {
    const {t} = useTranslation('rules');
    return (
        <WithMailbox title={t('vacation.title')} setting="vacation">
            {(mailbox, saved) => <Vacation mailbox={mailbox} saved={saved} />}
        </WithMailbox>
    );
}

function midnightIn(days) {
    const now = new Date();
    return new Date(now.getFullYear(), now.getMonth(), now.getDate() + days).toISOString();
}

function InstantField({value, onChange, label, error}) {
    return (
        <DateTimeField
            label={label}
            error={error}
            value={new Date(value)}
            onChange={(date) => onChange(date.toISOString())}
        />
    );
}

function Vacation({mailbox, saved}) {
    const {t} = useTranslation('rules');
    const {saveVacation} = useMailboxActions(mailbox);
    const form = useZodForm(vacation, saved);
    const [startsAt, endsAt] = useWatch({control: form.control, name: ['startsAt', 'endsAt']});

    function setLimited(limited) {
        form.setValue('startsAt', limited ? midnightIn(0) : null, {shouldDirty: true});
        form.setValue('endsAt', limited ? midnightIn(7) : null, {shouldDirty: true});
    }

    return (
        <SettingForm
            form={form}
            title={t('vacation.title')}
            back={`/settings/mailbox/${mailbox.id}`}
            onSave={saveVacation}
        >
            <Section footer={t('vacation.hint')}>
                <Field form={form} name="enabled" as={SwitchRow} title={t('vacation.enabled')} />
            </Section>
            <Field form={form} name="subject" label={t('vacation.subject')} hint={t('vacation.subjectHint')} />
            <Field form={form} name="text" label={t('vacation.text')} multiline />
            <Section>
                <SwitchRow title={t('vacation.limited')} value={Boolean(startsAt || endsAt)} onChange={setLimited} />
            </Section>
            {startsAt && <Field form={form} name="startsAt" as={InstantField} label={t('vacation.from')} />}
            {endsAt && <Field form={form} name="endsAt" as={InstantField} label={t('vacation.until')} />}
        </SettingForm>
    );
}
