import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {mailingListFields} from '@/common/contacts/schemas';
import {MAX_LIST_MEMBERS} from '@/common/limits';
import RecipientField from '@/components/compose/RecipientField';
import {useLeaveGuard} from '@/components/forms/useLeaveGuard';
import {Field, FormError, goBack, Screen, Section} from '@/components/ui';
import {deliverableField, recipientField, recipientsIn} from '@/helpers/compose/recipients';
import {refreshMailingLists} from '@/helpers/contacts/queries';
import {useAccount} from '@/hooks/useAccount';
import {useSubmit, useZodForm} from '@/hooks/useForm';

const listForm = z.object({
    name: mailingListFields.shape.name,
    memberEmails: deliverableField
        .transform((field) => recipientsIn(field).map(({address}) => address))
        .pipe(mailingListFields.shape.memberEmails),
});

export default function MailingListEditor({list: {id, name = '', memberEmails = []} = {}}) {
    const {t} = useTranslation('contacts');
    const account = useAccount();
    const form = useZodForm(listForm, {
        name,
        memberEmails: recipientField(memberEmails.map((address) => ({name: '', address}))),
    });
    const leave = useLeaveGuard(form.formState.isDirty);
    const count = form.watch('memberEmails').chosen.length;

    const save = useSubmit(form, async (list) => {
        await (id ? account.api.patch(`/mailing-lists/${id}`, list) : account.api.post('/mailing-lists', list));
        await refreshMailingLists(account);
        leave(() => goBack('/contacts?view=lists'));
    });

    return (
        <Screen
            scroll
            back="/contacts?view=lists"
            title={id ? t('lists.edit') : t('newList')}
            actions={[{label: t('save'), primary: true, onPress: save}]}
        >
            <FormError form={form} />
            <Field form={form} name="name" label={t('name')} autoFocus={!id} />
            <Section title={t('lists.members', {count})} footer={t('lists.membersHint', {most: MAX_LIST_MEMBERS})}>
                <Field form={form} name="memberEmails" as={RecipientField} label={t('lists.addMembers')} standalone />
            </Section>
        </Screen>
    );
}
