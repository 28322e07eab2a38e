import {File} from 'expo-file-system';
import {router} from 'expo-router';
import {useShareIntent} from 'expo-share-intent';
import {useEffect, useEffectEvent} from 'react';
import {openPgpFiles} from '@/components/drive';
import {holdShared} from '@/helpers/compose/shared';
import {fileFrom, temporaryPlace} from '@/helpers/files/files';
import {reportFailure, showError} from '@/helpers/notices';
import {useAccount} from '@/hooks/useAccount';

/** The library's copy lies where nothing would ever remove it. */
async function takeOver({path, fileName, mimeType}) {
    const copy = new File(path);
    const place = temporaryPlace(fileName ?? copy.name);
    await copy.move(place);
    return fileFrom({uri: place.uri, name: fileName, mime: mimeType});
}

/** Starts a message with the text, link or files that another app shares with ours. Encrypted files are opened. */
export default function ShareReceiver() {
    const account = useAccount();
    const {hasShareIntent, shareIntent, resetShareIntent, error} = useShareIntent();

    const receive = useEffectEvent(async () => {
        const {text, meta, files} = shareIntent;
        resetShareIntent();
        const offered = files && (await Promise.all(files.map(takeOver)));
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
