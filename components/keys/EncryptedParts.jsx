import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_DECOMPRESSED_BYTES} from '@/common/limits';
import {Banner, QueryState, radius, space, useColors} from '@/components/ui';
import {IN_MEMORY} from '@/helpers/accounts/queryClient';
import {openMessage} from '@/helpers/keys/messages';
import {useLock} from '@/hooks/keys/useLock';
import {useAccount} from '@/hooks/useAccount';

/** Shows the `apart` of `openMessage`, each in a frame of its own, drawn by `children(message)`. */
export default function EncryptedParts({parts = [], ...props}) {
    const maxBytes = MAX_DECOMPRESSED_BYTES / parts.length;
    return parts.map((raw, index) => (
        <EncryptedPart key={index} raw={raw} index={index} maxBytes={maxBytes} {...props} />
    ));
}

function EncryptedPart({raw, index, maxBytes, messageId, mailboxId, children}) {
    const {t} = useTranslation('keys');
    const colors = useColors();
    const account = useAccount();
    const {unlocked, requestUnlock} = useLock();
    const query = useQuery({
        queryKey: ['decrypted', 'apart', messageId, index],
        queryFn: () => openMessage(account, raw, {mailboxId, maxBytes, verify: false}),
        enabled: unlocked,
        ...IN_MEMORY,
    });

    useEffect(() => {
        requestUnlock();
    }, [requestUnlock]);

    return (
        <View role="group" aria-label={t('apart.title')} style={[styles.frame, {borderColor: colors.border}]}>
            <Banner
                tone="neutral"
                icon="document-lock-outline"
                title={t('apart.title')}
                message={t('apart.message')}
                action={!unlocked && {label: t('apart.open'), onPress: requestUnlock}}
            />
            {unlocked && <QueryState query={query}>{({message}) => children(message)}</QueryState>}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {margin: space.lg, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden'},
});
