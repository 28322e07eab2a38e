import {router} from 'expo-router';
import {useShareIntent} from 'expo-share-intent';
import {useEffect, useEffectEvent} from 'react';
import {openPgpFiles} from '@/components/drive';
import {holdShared} from '@/helpers/compose/shared';
import {fileFrom} from '@/helpers/files/files';
import {reportFailure, showError} from '@/helpers/notices';
import {useAccount} from '@/hooks/useAccount';

/** Starts a message with the text, link or files that another app shares with ours. Encrypted files are opened. */
export default function ShareReceiver() {
    const account = useAccount();
    const {hasShareIntent, shareIntent, resetShareIntent, error} = useShareIntent();

    const receive = useEffectEvent(() => {
        const {text, meta, files} = shareIntent;
        resetShareIntent();
        const offered = files?.map(({path, fileName, mimeType}) =>
            fileFrom({uri: path, name: fileName, mime: mimeType}),
        );
        if (offered?.length > 0 && offered.every(({name}) => /\.(pgp|gpg)$/i.test(name)))
            return openPgpFiles(account, offered);
        const shared = holdShared({text: text ?? '', subject: meta?.title ?? '', offered});
        router.push({pathname: '/compose', params: {shared}});
    });

    useEffect(() => {
        if (hasShareIntent) reportFailure(() => receive());
    }, [hasShareIntent]);

    useEffect(() => {
        if (error) showError('share_failed');
    }, [error]);
    return null;
}
