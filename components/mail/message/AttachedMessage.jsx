import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {EmptyState, ListRow, QueryState, Sheet} from '@/components/ui';
import {formatDateTime} from '@/helpers/format';
import {attachedMessageQuery} from '@/helpers/mail/content';
import {useLock} from '@/hooks/keys/useLock';
import {useAccount} from '@/hooks/useAccount';

/** Mail that was forwarded as a file, or returned by a bounce. `children(read)` draws its body. */
export function AttachedMessage({message, part, onClose, children}) {
    const {t} = useTranslation('mail');
    const {unlocked, requestUnlock} = useLock();
    const query = useQuery(attachedMessageQuery(useAccount(), message, part, {unlocked}));
    const envelopeOf = ({from, date}) =>
        [from?.name, from?.address, date && formatDateTime(date)].filter(Boolean).join(' · ');

    return (
        <Sheet tall title={t('attachedMessage')} onClose={onClose}>
            {query.error?.code === 'keys_locked' ? (
                <EmptyState title={t('encryptedMessage')} action={{label: t('locked.open'), onPress: requestUnlock}} />
            ) : (
                <QueryState query={query}>
                    {(read) => (
                        <>
                            <ListRow title={read.subject || t('noSubject')} subtitle={envelopeOf(read)} />
                            {children(read)}
                        </>
                    )}
                </QueryState>
            )}
        </Sheet>
    );
}
