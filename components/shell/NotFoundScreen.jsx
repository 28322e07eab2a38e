import {useTranslation} from 'react-i18next';
import {Screen} from '@/components/ui/Screen';
import {EmptyState} from '@/components/ui/states';
import {goToInbox} from './navigation';

export default function NotFoundScreen() {
    const {t} = useTranslation();
    return (
        <Screen back={false} pageTitle={t('notFound.title')}>
            <EmptyState
                icon="compass-outline"
                title={t('notFound.title')}
                message={t('notFound.message')}
                action={{label: t('notFound.action'), onPress: goToInbox}}
            />
        </Screen>
    );
}
