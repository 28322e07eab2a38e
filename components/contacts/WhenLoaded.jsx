import {useTranslation} from 'react-i18next';
import {QueryState, Screen} from '@/components/ui';

/** Holds the place of an editor, which draws its own screen, until the query has its data. */
export default function WhenLoaded({query, children}) {
    const {t} = useTranslation('contacts');
    if (query.data) return children(query.data);
    return (
        <Screen back="/contacts" title={t('title')}>
            <QueryState query={query} />
        </Screen>
    );
}
