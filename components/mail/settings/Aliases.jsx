import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {newAddress} from '@/common/accounts/schemas';
import {splitAddress} from '@/common/addresses';
import {allows} from '@/common/workspaces/rights';
import AddressFields, {useNewAddress} from '@/components/auth/AddressFields';
import {confirm, FormDialog, IconButton, ListRow, Section} from '@/components/ui';
import {useMailboxActions} from '@/hooks/mail/useMailboxSettings';
import {useSubmit, useZodForm} from '@/hooks/useForm';
import {useService} from '@/hooks/useService';

export default function Aliases({mailbox}) {
    const {t} = useTranslation('mail');
    const {removeAlias} = useMailboxActions(mailbox);
    const [adding, setAdding] = useState(false);
    const canManage = allows(mailbox.right, 'manage');
    if (!canManage && mailbox.aliases.length === 0) return null;

    async function remove(address) {
        const question = {title: t('aliases.removeTitle', {address}), message: t('aliases.removeMessage')};
        if (await confirm({...question, confirmLabel: t('remove'), destructive: true})) await removeAlias(address);
    }

    return (
        <>
            <Section title={t('aliases.title')} footer={t('aliases.hint')}>
                {mailbox.aliases.map((address) => (
                    <ListRow
                        key={address}
                        icon="at-outline"
                        title={address}
                        right={
                            canManage && (
                                <IconButton
                                    icon="remove-circle-outline"
                                    color="error"
                                    label={t('removeNamed', {name: address})}
                                    onPress={() => remove(address)}
                                />
                            )
                        }
                    />
                ))}
                {canManage && <ListRow adds icon="add" title={t('aliases.add')} onPress={() => setAdding(true)} />}
            </Section>
            {adding && <NewAlias mailbox={mailbox} onClose={() => setAdding(false)} />}
        </>
    );
}

function NewAlias({mailbox, onClose}) {
    const {t} = useTranslation('mail');
    const {addAlias} = useMailboxActions(mailbox);
    const {domain} = splitAddress(mailbox.address);
    const domains = useService().data?.domains ?? [domain];
    const form = useZodForm(newAddress, {local: '', domain});
    const choice = useNewAddress(form);
    const submit = useSubmit(form, (parts) => addAlias(parts).then(onClose), {address_taken: 'local'});
    return (
        <FormDialog form={form} title={t('aliases.add')} confirmLabel={t('add')} onSubmit={submit} onClose={onClose}>
            <AddressFields form={form} domains={domains} choice={choice} autoFocus onSubmitEditing={submit} />
        </FormDialog>
    );
}
