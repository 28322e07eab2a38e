import {useQuery} from '@tanstack/react-query';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MB} from '@/common/units';
import MessageInvitation from '@/components/calendar/MessageInvitation';
import EncryptedParts from '@/components/keys/EncryptedParts';
import MessageSecurity from '@/components/keys/MessageSecurity';
import {Box, EmptyState, ErrorState, Loading, ProgressBar, QueryState, space} from '@/components/ui';
import {errorText} from '@/helpers/errorText';
import {messageQuery} from '@/helpers/mail/queries';
import {isSealed} from '@/helpers/mail/rows';
import {useLock} from '@/hooks/keys/useLock';
import {useContent} from '@/hooks/mail/useContent';
import {useFolderSystems} from '@/hooks/mail/useMailboxes';
import {useMarkAsRead} from '@/hooks/mail/useMarkAsRead';
import {useAccount} from '@/hooks/useAccount';
import Content, {ContentOfPart} from './Content';
import Envelope from './Envelope';
import MessageNotices from './MessageNotices';

/** One open message. With `hasMenu` it has its own actions, beside those of its conversation. */
export default function Letter({id, hasMenu}) {
    const query = useQuery(messageQuery(useAccount(), id));
    useMarkAsRead(query);
    return <QueryState query={query}>{(message) => <LoadedLetter message={message} hasMenu={hasMenu} />}</QueryState>;
}

const LoadedLetter = memo(function LoadedLetter({message, hasMenu}) {
    const {content, ...opening} = useContent(message);
    const inSpam = useFolderSystems(message.mailboxId)[message.folderId] === 'spam';
    const opened = content?.opened;
    return (
        <Box role="article">
            <Envelope message={message} content={content} hasMenu={hasMenu} />
            <MessageNotices message={message} inSpam={inSpam} />
            {opened && <MessageSecurity opened={opened} />}
            {content && !inSpam && message.status !== 'draft' && (
                <Box style={styles.inset}>
                    <MessageInvitation message={message} files={content.files} isEncrypted={isSealed(message)} />
                </Box>
            )}
            {content ? <Content message={message} content={content} /> : <Unopened message={message} {...opening} />}
            <EncryptedParts parts={opened?.apart} messageId={message.id} mailboxId={message.mailboxId}>
                {(part) => <ContentOfPart message={message} part={part} />}
            </EncryptedParts>
        </Box>
    );
});

function Unopened({message, locked, error, progress, retry}) {
    const {t} = useTranslation('mail');
    const {requestUnlock} = useLock();
    if (locked) {
        const action = {label: t('locked.open'), onPress: requestUnlock};
        return (
            <EmptyState
                icon="lock-closed-outline"
                title={t('locked.title')}
                message={t('locked.message')}
                action={action}
            />
        );
    }
    if (error?.code?.startsWith('pgp_')) {
        return <EmptyState icon="warning-outline" title={t('notDecrypted')} message={errorText(error)} />;
    }
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return (
        <Box>
            <Loading label={t('decrypting')} />
            {message.size > MB && <ProgressBar value={progress} style={styles.progress} />}
        </Box>
    );
}

const styles = StyleSheet.create({
    inset: {paddingHorizontal: space.lg},
    progress: {marginHorizontal: space.xxl},
});
