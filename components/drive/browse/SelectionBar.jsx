import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, HAIRLINE, useColors} from '@/components/ui';
import {isFolder} from '@/helpers/drive/items';
import {saveFile} from '@/helpers/files/handOver';
import {useAccount} from '@/hooks/useAccount';
import {moveToTrash} from '../actions/changing';
import {handOver} from '../actions/handOver';
import {move} from '../actions/moving';

const isMovable = ({movable}) => movable;

const ACTIONS = [
    {text: 'download', allows: (item) => !isFolder(item), act: (account, items) => handOver(account, items, saveFile)},
    {text: 'move', allows: isMovable, act: move},
    {text: 'delete', allows: isMovable, act: moveToTrash, destructive: true},
];

/** What can be done with the `chosen` ones of a list's `items`. */
export default function SelectionBar({items, chosen, onActed}) {
    const {t} = useTranslation('drive');
    const account = useAccount();
    return (
        <View style={[styles.bar, {borderColor: useColors().divider}]}>
            {ACTIONS.filter(({allows}) => items.some(allows)).map(({text, allows, act, destructive}) => (
                <Button
                    key={text}
                    variant="plain"
                    title={t(text)}
                    destructive={destructive}
                    disabled={chosen.length === 0 || !chosen.every(allows)}
                    style={styles.action}
                    onPress={() => {
                        onActed();
                        return act(account, chosen);
                    }}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: HAIRLINE},
    action: {flexGrow: 1},
});
