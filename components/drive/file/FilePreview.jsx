import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ErrorState, Loading, radius, space, Text, useColors} from '@/components/ui';
import {isLoosePgp} from '@/helpers/drive/items';
import {previewKindOf} from '@/helpers/drive/previews';
import {openFile} from '@/helpers/files/handOver';
import {useFileBytes} from '@/hooks/drive/useFileBytes';
import {useLock} from '@/hooks/keys/useLock';
import {useAccount} from '@/hooks/useAccount';
import {download, handOver, mayRead} from '../actions/handOver';
import {openPgpFiles} from '../actions/pgp';
import ItemTile from '../ItemTile';
import Preview from './Preview';

/** What a file of the drive holds, or the way to open it. */
export default function FilePreview({item}) {
    const {t} = useTranslation('drive');
    const account = useAccount();
    const {unlocked, requestUnlock} = useLock();
    const canPreview = Boolean(previewKindOf(item));
    const needsKeys = canPreview && Boolean(item.keyFolderId);

    useEffect(() => {
        if (needsKeys) requestUnlock();
    }, [needsKeys, requestUnlock]);

    if (isLoosePgp(item)) {
        const decrypt = async () =>
            (await mayRead(account, [item])) && openPgpFiles(account, [await download(account, item)]);
        return <Standby item={item} message={t('preview.pgp')} title={t('pgp.decrypt')} onPress={decrypt} />;
    }
    if (needsKeys && !unlocked)
        return <Standby item={item} message={t('preview.locked')} title={t('preview.show')} onPress={requestUnlock} />;
    const fallback = (
        <Standby
            item={item}
            message={t('preview.none')}
            title={t('open')}
            onPress={() => handOver(account, [item], openFile)}
        />
    );
    return canPreview ? <Loaded item={item} fallback={fallback} /> : fallback;
}

function Loaded({item, fallback}) {
    const {data, error, refetch} = useFileBytes(item);
    if (data) return <Preview item={item} bytes={data} fallback={fallback} />;
    return <Card>{error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />}</Card>;
}

function Standby({item, message, ...button}) {
    return (
        <Card style={styles.standby}>
            <ItemTile item={item} size={72} />
            <Text variant="callout" color="muted" center>
                {message}
            </Text>
            <Button variant="tinted" {...button} />
        </Card>
    );
}

function Card({style, children}) {
    return <View style={[styles.card, {backgroundColor: useColors().surface}, style]}>{children}</View>;
}

const styles = StyleSheet.create({
    card: {minHeight: 260, borderRadius: radius.card},
    standby: {padding: space.xl, gap: space.lg, alignItems: 'center', justifyContent: 'center'},
});
