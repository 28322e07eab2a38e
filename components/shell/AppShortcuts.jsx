import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListRow, present, Sheet, space, Text, useColors} from '@/components/ui';
import {activeShortcuts, useShortcuts} from '@/hooks/useShortcuts';
import {TABS, useGoToTab} from './navigation';

const SYMBOLS = {arrowleft: '←', arrowright: '→', arrowup: '↑', arrowdown: '↓'};
const onMac = () => /Mac|iPad/.test(navigator.userAgent);

/** Lists the shortcuts that work on the screen in front, its own first. */
export function showShortcutHelp() {
    const named = activeShortcuts().filter(({label}) => label);
    const shortcuts = [...new Map(named.map((shortcut) => [shortcut.keys, shortcut])).values()];
    present(ShortcutHelp, {
        shortcuts: shortcuts.sort((one, other) => Boolean(one.everywhere) - Boolean(other.everywhere)),
    });
}

export default function AppShortcuts() {
    const {t} = useTranslation();
    const goToTab = useGoToTab();
    useShortcuts([
        ...TABS.map(({name}, index) => ({
            keys: String(index + 1),
            label: t('shortcuts.goTo', {name: t(`tabs.${name}`)}),
            run: () => goToTab(name),
            everywhere: true,
        })),
        {keys: '?', label: t('shortcuts.title'), run: showShortcutHelp, everywhere: true},
    ]);
    return null;
}

function ShortcutHelp({shortcuts, onDone}) {
    const {t} = useTranslation();
    return (
        <Sheet title={t('shortcuts.title')} onClose={onDone}>
            <View tabIndex={0}>
                {shortcuts.map(({keys, label}) => (
                    <ListRow key={keys} title={label} mark={<Keys keys={keys} />} style={styles.row} />
                ))}
            </View>
        </Sheet>
    );
}

function Keys({keys}) {
    const {t} = useTranslation();
    const colors = useColors();
    const nameOf = (key) =>
        key === 'mod' && onMac() ? '⌘' : (SYMBOLS[key] ?? t(`shortcuts.keys.${key}`, key.toUpperCase()));
    return (
        <View style={styles.keys}>
            {keys.split(/\+(?!$)/).map((key) => (
                <Text
                    key={key}
                    variant="footnote"
                    weight="medium"
                    center
                    style={[styles.key, {backgroundColor: colors.fill}]}
                >
                    {nameOf(key.toLowerCase())}
                </Text>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {marginVertical: -space.xs},
    keys: {flexDirection: 'row', gap: space.xs},
    key: {minWidth: 26, paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: 6},
});
