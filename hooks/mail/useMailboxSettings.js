import {useQuery} from '@tanstack/react-query';
import {useAccount} from '@/hooks/useAccount';

/** @param {'rules' | 'blocked' | 'vacation'} name */
export function useMailboxSetting(mailbox, name) {
    const {api} = useAccount();
    return useQuery({
        queryKey: ['mailSettings', mailbox.id, name],
        queryFn: () => api.get(`/mailboxes/${mailbox.id}/${name}`),
        staleTime: 0,
    });
}

/** Each settles once the screens show its result. */
export function useMailboxActions(mailbox) {
    const {api, queryClient} = useAccount();
    const path = `/mailboxes/${mailbox.id}`;
    const refreshing = (queryKey) => (request) => request.then(() => queryClient.invalidateQueries({queryKey}));
    const ofMailbox = refreshing(['mail', 'mailboxes']);
    const ofSettings = refreshing(['mailSettings', mailbox.id]);

    return {
        update: (changes) => ofMailbox(api.patch(path, changes)),
        addAlias: (parts) => ofMailbox(api.post(`${path}/aliases`, parts)),
        removeAlias: (address) => ofMailbox(api.delete(`${path}/aliases/${encodeURIComponent(address)}`)),
        saveRule: ({id, ...rule}) => ofSettings(id ? api.put(`/rules/${id}`, rule) : api.post(`${path}/rules`, rule)),
        removeRule: (id) => ofSettings(api.delete(`/rules/${id}`)),
        orderRules: (ids) => ofSettings(api.put(`${path}/rule-order`, {ids})),
        block: (address) => ofSettings(api.put(`${path}/blocked/${encodeURIComponent(address)}`)),
        unblock: (address) => ofSettings(api.delete(`${path}/blocked/${encodeURIComponent(address)}`)),
        saveVacation: (vacation) => ofSettings(api.put(`${path}/vacation`, vacation)),
    };
}
