import {useQuery} from '@tanstack/react-query';
import {dropIfOutdated} from '@/helpers/compose/drafts';
import {draftRecords, forgetOldPlaces} from '@/helpers/compose/localDrafts';
import {correspondentsQuery} from '@/helpers/compose/suggestions';
import {useAccount, useIsCurrentAccount} from '@/hooks/useAccount';
import {useRealtime} from '@/hooks/useRealtime';
import ShareReceiver from './ShareReceiver';

/** Keeps what compose needs offline current. */
export default function ComposeServices() {
    const account = useAccount();
    useQuery(correspondentsQuery(account));

    const checkDrafts = (isAffected) =>
        Promise.all(
            draftRecords(account)
                .filter(isAffected)
                .map((record) => dropIfOutdated(account, record)),
        );
    useRealtime('connect', () => checkDrafts(() => true).then(() => forgetOldPlaces(account)));
    useRealtime('changed', ({collectionIds}) => checkDrafts(({place}) => collectionIds.includes(place.folderId)));

    return useIsCurrentAccount() && <ShareReceiver />;
}
