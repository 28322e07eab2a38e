import {useEffect} from 'react';
import {refreshContacts, refreshMailingLists} from '@/helpers/contacts/queries';
import {prepareContacts} from '@/helpers/contacts/rows';
import {useContacts, useMailingLists} from '@/hooks/contacts/useContacts';
import {useAccount} from '@/hooks/useAccount';
import {useRealtime} from '@/hooks/useRealtime';

/** Keeps the device's copy of the books and mailing lists current, so that both are there offline. */
export default function ContactsServices() {
    const account = useAccount();
    const contacts = useContacts().data;
    useMailingLists();

    useEffect(() => {
        const stopper = new AbortController();
        if (contacts) prepareContacts(contacts, stopper.signal);
        return () => stopper.abort();
    }, [contacts]);

    const ifOfBooks = ({kind}) => kind === 'address_book' && refreshContacts(account);
    useRealtime('changed', ifOfBooks);
    useRealtime('resources:changed', ifOfBooks);
    useRealtime('mailing-lists:changed', () => refreshMailingLists(account));
    useRealtime('connect', () => Promise.all([refreshContacts(account), refreshMailingLists(account)]));
    return null;
}
