import {useMemo} from 'react';
import {normalizeAddress} from '@/common/addresses';
import {isDeliverable} from '@/helpers/compose/recipients';
import {useRecipientKeys} from '@/hooks/keys/useRecipientKeys';

/** Gives for each of `people` whether mail can be encrypted to them, or undefined while that is not known. */
export function useHasKey(people) {
    const {data} = useRecipientKeys(people.filter(isDeliverable).map(({address}) => address));
    const usable = useMemo(() => new Map(data?.map(({address, status}) => [address, status === 'ok'])), [data]);
    return ({address}) => usable.get(normalizeAddress(address));
}
