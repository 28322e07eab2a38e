import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useAccount} from '../useAccount';

export const LABELS_KEY = ['labels'];

/** The labels of one scope: a workspace's, the user's own for `null`, or all that they see for `undefined`. */
export function useLabels(scope, workspaceId) {
    const {api} = useAccount();
    const {data} = useQuery({
        queryKey: LABELS_KEY,
        queryFn: async () => (await api.get('/labels')).items,
        // Every row of a list asks; live events keep the answer fresh.
        staleTime: Infinity,
    });
    return useMemo(() => {
        const isOfOwner = (label) => workspaceId === undefined || label.workspaceId === workspaceId;
        return (data ?? []).filter((label) => label.scope === scope && isOfOwner(label));
    }, [data, scope, workspaceId]);
}

export function useLabelActions() {
    const {api, queryClient} = useAccount();

    async function thenRefresh(request) {
        const answer = await request;
        await queryClient.invalidateQueries({queryKey: LABELS_KEY});
        return answer;
    }

    return {
        create: (label) => thenRefresh(api.post('/labels', label)),
        update: (id, changes) => thenRefresh(api.patch(`/labels/${id}`, changes)),
        remove: (id) => thenRefresh(api.delete(`/labels/${id}`)),
    };
}
