import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {normalizeAddress} from '@/common/addresses';
import {EmptyState, Fab, List, ListRow, QueryState, Screen, SearchBar, space} from '@/components/ui';
import {usePins} from '@/hooks/keys/useKeyLists';
import {useAccount} from '@/hooks/useAccount';
import {keyImports} from './correspondentActions';
import {shortFingerprint} from './Fingerprint';
import KeyStatusChip from './KeyStatusChip';
import {showKey} from './showKey';

const renderPin = ({item: pin}) => (
    <ListRow
        icon="key-outline"
        title={pin.address}
        subtitle={shortFingerprint(pin.fingerprint)}
        mark={<KeyStatusChip of={{status: 'ok', pin}} />}
        lines={1}
        chevron
        onPress={() => showKey(pin.address)}
    />
);

/** The keys that the user has accepted, and the way to add one by hand. */
export default function PeopleScreen() {
    const {t} = useTranslation('keys');
    const account = useAccount();
    const query = usePins();
    const [search, setSearch] = useState('');

    const empty = search ? (
        <EmptyState title={t('nothingFound')} />
    ) : (
        <EmptyState icon="key-outline" title={t('people.empty')} message={t('people.emptyMessage')} />
    );
    return (
        <Screen column plain title={t('people.title')}>
            {query.data?.length > 0 && (
                <SearchBar value={search} onChange={setSearch} placeholder={t('search')} style={styles.search} />
            )}
            <QueryState query={query}>
                {(pins) => (
                    <List
                        data={pins.filter(({address}) => address.includes(normalizeAddress(search)))}
                        keyExtractor={({address}) => address}
                        renderItem={renderPin}
                        onRefresh={query.refetch}
                        empty={empty}
                        fabSpace
                    />
                )}
            </QueryState>
            <Fab icon="add" label={t('offer.import')} actions={keyImports(account)} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    search: {marginHorizontal: space.lg, marginVertical: space.sm},
});
