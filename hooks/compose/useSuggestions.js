import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {buildDirectory, correspondentsQuery, suggest} from '@/helpers/compose/suggestions';
import {useContacts, useMailingLists} from '@/hooks/contacts/useContacts';
import {useAccount} from '@/hooks/useAccount';

const NONE = [];

/** The people and mailing lists that fit what is being typed. All is looked up on the device, so it works offline. */
export function useSuggestions({typed, chosen}, active) {
    const contacts = useContacts().data ?? NONE;
    const correspondents = useQuery(correspondentsQuery(useAccount())).data ?? NONE;
    const lists = useMailingLists().data ?? NONE;
    const directory = useMemo(
        () => active && buildDirectory({contacts, correspondents, lists}),
        [active, contacts, correspondents, lists],
    );
    return useMemo(
        () => (directory && typed.trim() ? suggest(directory, typed, chosen) : NONE),
        [directory, typed, chosen],
    );
}
