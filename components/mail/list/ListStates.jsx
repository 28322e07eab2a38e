import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ErrorState, Loading} from '@/components/ui';
import {VIEW_ICONS} from '../wording';

export function NoRows({listing, place, typed}) {
    const {t} = useTranslation('mail');
    const {isPending, error, refresh} = listing;
    const searchedOffline = typed && error?.status === 0;
    if (isPending) return <Loading />;
    if (error && !searchedOffline)
        return <ErrorState error={error} onRetry={error.status === 400 ? undefined : refresh} />;

    const hint = typed ? t(searchedOffline ? 'searching.offline' : 'searching.nothing') : t(`empty.${place.view}`);
    const icon = typed
        ? 'search-outline'
        : place.label
          ? 'pricetag-outline'
          : (VIEW_ICONS[place.view] ?? VIEW_ICONS.none);
    return <EmptyState icon={icon} title={t('noMessages')} message={hint} />;
}

export function ListEnd({listing}) {
    const {t} = useTranslation('mail');
    if (!listing.hasMore) return null;
    return listing.isLoadingMore ? (
        <Loading />
    ) : (
        <Button variant="plain" title={t('loadOlder')} onPress={listing.loadMore} />
    );
}
