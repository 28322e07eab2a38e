import {useTranslation} from 'react-i18next';
import {EmptyState} from '@/components/ui/states';
import {useColors} from '@/components/ui/theme';

export default function CrashScreen({retry}) {
    const {t} = useTranslation();
    // A browser remembers a script that failed to load until the page is loaded again.
    const tryAgain = () => (globalThis.document ? globalThis.location.reload() : retry());
    return (
        <EmptyState
            icon="alert-circle-outline"
            title={t('crash.title')}
            message={t('crash.message')}
            action={{label: t('retry'), onPress: tryAgain}}
            style={{backgroundColor: useColors().background}}
        />
    );
}
