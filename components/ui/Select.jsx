import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FieldFrame, useFieldBox} from './FieldFrame';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {SearchBar} from './SearchBar';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {space} from './theme';
import {Touchable} from './Touchable';

const SEARCHED_FROM = 16;
const MOST_SHOWN = 60;

/** `options` are `{value, label, hint?, color?}`. With `row` it is a row of a Section. */
export function Select({label, value, options, onChange, row, icon, placeholder, error, hint, disabled, style}) {
    const {t} = useTranslation();
    const [open, setOpen] = useState(false);
    const box = useFieldBox({error});
    const chosen = options.find((option) => option.value === value);
    const shown = chosen?.label ?? placeholder ?? t('choose');
    // A row with a second line is named by all that it shows.
    const name = row && (error ?? hint) ? undefined : `${label}: ${shown}`;
    const opener = {label: name, 'aria-haspopup': 'dialog', disabled, onPress: () => setOpen(true)};

    function choose(option) {
        setOpen(false);
        if (option.value !== value) return onChange(option.value);
    }

    return (
        <>
            {row ? (
                <ListRow
                    title={label}
                    subtitle={error ?? hint}
                    value={shown}
                    icon={icon}
                    chevron="chevron-expand"
                    {...opener}
                />
            ) : (
                <FieldFrame label={label} error={error} hint={hint} style={style}>
                    <Touchable style={[box, styles.box]} {...opener}>
                        {chosen?.color && <Icon name="ellipse" size={14} color={chosen.color} />}
                        <Text numberOfLines={1} color={chosen ? 'text' : 'muted'} style={styles.shown}>
                            {shown}
                        </Text>
                        <Icon name="chevron-expand" size={16} color="muted" />
                    </Touchable>
                </FieldFrame>
            )}
            <Sheet visible={open} title={label} tall={options.length >= SEARCHED_FROM} onClose={() => setOpen(false)}>
                <Options label={label} options={options} chosen={chosen} onChoose={choose} />
            </Sheet>
        </>
    );
}

function Options({label, options, chosen, onChoose}) {
    const {t} = useTranslation();
    const [search, setSearch] = useState('');
    const found = options.filter((option) => option.label.toLowerCase().includes(search.trim().toLowerCase()));
    const first = found.slice(0, MOST_SHOWN);
    const shown = found.includes(chosen) && !first.includes(chosen) ? [chosen, ...first] : first;

    return (
        <>
            {options.length >= SEARCHED_FROM && <SearchBar value={search} onChange={setSearch} style={styles.aside} />}
            <View role="radiogroup" aria-label={label}>
                {shown.map((option) => (
                    <ListRow
                        key={String(option.value)}
                        role="radio"
                        checked={option === chosen}
                        title={option.label}
                        subtitle={option.hint}
                        left={option.color && <Icon name="ellipse" size={14} color={option.color} />}
                        mark={option === chosen && 'checkmark'}
                        onPress={() => onChoose(option)}
                    />
                ))}
            </View>
            {(found.length === 0 || found.length > shown.length) && (
                <Text variant="footnote" color="muted" center style={styles.aside}>
                    {found.length === 0 ? t('nothingFound') : t('searchForMore')}
                </Text>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    box: {paddingHorizontal: space.md, gap: space.sm},
    shown: {flex: 1},
    aside: {marginHorizontal: space.lg, marginVertical: space.sm},
});
