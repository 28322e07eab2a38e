import {useLocalSearchParams} from 'expo-router';
import {useTranslation} from 'react-i18next';
import MailingListEditor from '@/components/contacts/MailingListEditor';
import WhenLoaded from '@/components/forms/WhenLoaded';
import {useMailingList} from '@/hooks/contacts/useContacts';

export default function EditMailingListRoute() {
    const {t} = useTranslation('contacts');
    const {id} = useLocalSearchParams();
    const query = useMailingList(id);
    return id ? (
        <WhenLoaded query={query} title={t('title')} back="/contacts">
            {(list) => <MailingListEditor list={list} />}
        </WhenLoaded>
    ) : (
        <MailingListEditor />
    );
}
