import {useTranslation} from 'react-i18next';
import SharedKeyNotice from '@/components/keys/SharedKeyNotice';
import {Banner} from '@/components/ui';

export default function FolderNotices({folder: {keyFolderId}}) {
    const {t} = useTranslation('drive');
    if (!keyFolderId) return null;
    return (
        <>
            <Banner
                tone="success"
                icon="lock-closed-outline"
                title={t('encrypted.title')}
                message={t('encrypted.visible')}
            />
            <SharedKeyNotice resourceId={keyFolderId} />
        </>
    );
}
