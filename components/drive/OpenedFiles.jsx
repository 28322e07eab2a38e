import {Fragment, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import SecurityStrip from '@/components/keys/SecurityStrip';
import {Banner, IconButton, ListRow, Sheet, space} from '@/components/ui';
import {errorText} from '@/helpers/errorText';
import {fileFromBytes} from '@/helpers/files/files';
import {canShare, openFile, saveFile, shareFile} from '@/helpers/files/handOver';
import {formatSize} from '@/helpers/format';
import {useLock} from '@/hooks/keys/useLock';
import {handOverOnce} from './actions/handOver';
import Preview from './file/Preview';
import ItemTile from './ItemTile';

/** Decrypted files, each `{name, mime, size, bytes, signature}` or `{name, error}`. They go when the keys lock. */
export default function OpenedFiles({files, onDone}) {
    const {t} = useTranslation('drive');
    const {unlocked} = useLock();
    useEffect(() => {
        if (!unlocked) onDone();
    }, [unlocked, onDone]);

    return (
        <Sheet title={t('pgp.opened')} onClose={onDone}>
            {files.map((file, position) => (
                <Fragment key={position}>
                    {file.error ? (
                        <Banner
                            rounded
                            tone="error"
                            title={file.name}
                            message={errorText(file.error)}
                            style={styles.inset}
                        />
                    ) : (
                        <OpenedFile file={file} isAlone={files.length === 1} />
                    )}
                </Fragment>
            ))}
        </Sheet>
    );
}

function OpenedFile({file, isAlone}) {
    const {t} = useTranslation('drive');
    const {name, mime, size, bytes, signature} = file;
    const pass = (receive) => () => handOverOnce(fileFromBytes({name, mime, bytes}), receive);
    const buttons = (
        <>
            {canShare && <IconButton icon="share-outline" label={t('shareNamed', {name})} onPress={pass(shareFile)} />}
            <IconButton icon="download-outline" label={t('downloadNamed', {name})} onPress={pass(saveFile)} />
        </>
    );
    return (
        <>
            <SecurityStrip signature={signature} address={signature?.address} />
            <ListRow
                left={<ItemTile item={file} />}
                title={name}
                subtitle={formatSize(size)}
                lines={1}
                onPress={pass(openFile)}
                right={buttons}
            />
            {isAlone && (
                <View style={styles.inset}>
                    <Preview item={file} bytes={bytes} fallback={null} />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    inset: {marginHorizontal: space.lg, marginVertical: space.xs},
});
