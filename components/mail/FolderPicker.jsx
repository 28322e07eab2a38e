import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {foldText} from '@/common/mail/words';
import {ListRow, SearchBar, Sheet, space} from '@/components/ui';
import {filingFolders} from '@/helpers/mail/folders';
import {folderName, folderPath, VIEW_ICONS} from './wording';

const SEARCHED_FROM = 14;
const MOST_SHOWN = 100;

/** For `present`: answers with the chosen folder. `extra` is one more row, `{icon, title, onPress}`, whose result is the answer. */
export default function FolderPicker({folders, isOffered, extra, onDone}) {
    const {t} = useTranslation('mail');
    const [typed, setTyped] = useState('');
    const offered = filingFolders(folders).filter(isOffered);
    const found = offered.filter((folder) => foldText(folderPath(folder)).includes(foldText(typed.trim())));
    const isLong = offered.length >= SEARCHED_FROM;

    return (
        <Sheet title={t('moveTo')} tall={isLong} onClose={() => onDone()}>
            {isLong && <SearchBar value={typed} onChange={setTyped} style={styles.search} />}
            {found.slice(0, MOST_SHOWN).map((folder) => (
                <ListRow
                    key={folder.id}
                    icon={VIEW_ICONS[folder.system]}
                    title={folderName(folder)}
                    subtitle={folder.above.map(folderName).join(' / ')}
                    lines={1}
                    onPress={() => onDone(folder)}
                />
            ))}
            {extra && <ListRow {...extra} onPress={() => onDone(extra.onPress())} />}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    search: {marginHorizontal: space.lg, marginVertical: space.sm},
});
