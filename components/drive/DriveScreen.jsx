import {router, useLocalSearchParams} from 'expo-router';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {isFolder} from '@/helpers/drive/items';
import FolderScreen from './browse/FolderScreen';
import LabelScreen from './browse/LabelScreen';
import TrashScreen from './browse/TrashScreen';
import FileScreen from './file/FileScreen';
import Pane from './Pane';
import {goTo, placeHref, useSideBySide} from './places';

const closeFile = () => router.setParams({file: undefined});

export default function DriveScreen() {
    const {folder, label, view, file} = useLocalSearchParams();
    const sideBySide = useSideBySide();

    const onOpen = useCallback(
        (item) => {
            if (isFolder(item)) goTo({folder: item.id});
            else if (sideBySide) router.setParams({file: item.id});
            else goTo({folder, label, file: item.id});
        },
        [folder, label, sideBySide],
    );

    if (view === 'trash') return <TrashScreen />;
    if (file && !sideBySide) return <FileScreen key={file} id={file} back={placeHref({folder, label})} />;
    const list = {openId: file, onOpen};
    return (
        <View style={styles.panes}>
            <SafeAreaProvider>
                {label ? (
                    <LabelScreen labelId={label} {...list} />
                ) : (
                    <FolderScreen key={folder} folderId={folder ?? 'root'} {...list} />
                )}
            </SafeAreaProvider>
            {Boolean(file) && (
                <Pane side="right" width="44%">
                    <FileScreen key={file} id={file} back={false} onClose={closeFile} />
                </Pane>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    panes: {flex: 1, flexDirection: 'row'},
});
