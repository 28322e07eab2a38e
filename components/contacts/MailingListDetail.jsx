import {router} from 'expo-router';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {normalizeAddress} from '@/common/addresses';
import {Avatar, Button, confirm, EmptyState, goBack, List, ListRow, QueryState, Screen, space} from '@/components/ui';
import {refreshMailingLists} from '@/helpers/contacts/queries';
import {useContacts, useMailingList} from '@/hooks/contacts/useContacts';
import {useAccount} from '@/hooks/useAccount';

export default function MailingListDetail({id, back = '/contacts?view=lists', onGone = () => goBack(back)}) {
    const {t} = useTranslation('contacts');
    const account = useAccount();
    const query = useMailingList(id);
    const list = query.data;

    async function remove() {
        const question = {title: t('deleteTitle', {name: list.name}), message: t('lists.deleteMessage')};
        if (!(await confirm({...question, confirmLabel: t('delete'), destructive: true}))) return;
        await account.api.delete(`/mailing-lists/${id}`);
        onGone();
        await refreshMailingLists(account);
    }

    const actions = list && [
        {icon: 'trash-outline', label: t('lists.delete'), onPress: remove},
        {label: t('edit'), onPress: () => router.push({pathname: '/mailing-list/edit', params: {id}})},
    ];
    return (
        <Screen
            column
            plain
            back={back}
            title={list?.name ?? t('views.lists')}
            subtitle={list && t('lists.members', {count: list.memberEmails.length})}
            actions={actions}
        >
            <QueryState query={query}>{() => <Members list={list} />}</QueryState>
        </Screen>
    );
}

function Members({list}) {
    const {t} = useTranslation('contacts');
    const contacts = useContacts().data;
    const contactOf = useMemo(
        () =>
            new Map(
                contacts?.flatMap((contact) => contact.emails.map((address) => [normalizeAddress(address), contact])),
            ),
        [contacts],
    );

    function renderMember({item: address}) {
        const {id, name = address} = contactOf.get(address) ?? {};
        return (
            <ListRow
                left={<Avatar name={name} />}
                title={name}
                subtitle={name !== address && address}
                lines={1}
                href={id && `/contact/${id}`}
            />
        );
    }

    const write = () => router.push({pathname: '/compose', params: {list: list.id}});
    return (
        <List
            data={list.memberEmails}
            keyExtractor={(address) => address}
            renderItem={renderMember}
            ListHeaderComponent={
                list.memberEmails.length > 0 && (
                    <Button
                        variant="tinted"
                        icon="mail-outline"
                        title={t('lists.write')}
                        onPress={write}
                        style={styles.write}
                    />
                )
            }
            empty={<EmptyState icon="people-outline" title={t('empty.noMembers')} message={t('empty.noMembersHint')} />}
        />
    );
}

const styles = StyleSheet.create({
    write: {marginHorizontal: space.lg, marginVertical: space.sm},
});
