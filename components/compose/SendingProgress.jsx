import {useTranslation} from 'react-i18next';
import {Banner, ProgressBar} from '@/components/ui';
import {useOutbox} from '@/hooks/compose/useOutbox';

/** Shows above a list of mail how far the attachments of a message have been uploaded. */
export default function SendingProgress() {
    const {t} = useTranslation('compose');
    const row = useOutbox().find(({hasAttachments, progress}) => hasAttachments && progress !== null);
    if (!row) return null;
    return (
        <Banner tone="neutral" icon="paper-plane-outline" message={t('outbox.uploading')}>
            <ProgressBar value={row.progress} label={t('outbox.uploading')} />
        </Banner>
    );
}
