import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {Avatar, HAIRLINE, Icon, ListRow, useColors} from '@/components/ui';
import {useHasKey} from '@/hooks/compose/useHasKey';
import {useDebounced} from '@/hooks/useDebounced';

const ROLE = Platform.select({web: 'listbox', default: 'list'});

// The field keeps the focus, or it would take what was typed so far for an address.
const keepFocus = (event) => event.preventDefault();

export default function Suggestions({combobox: {options, highlighted, listId, idOf}, onChoose}) {
    const {t} = useTranslation('compose');
    const {divider} = useColors();
    const hasKey = useHasKey(useDebounced(options, 200).filter(({address}) => address));
    if (options.length === 0) return null;

    return (
        <View
            id={listId}
            role={ROLE}
            aria-label={t('suggestions')}
            onMouseDown={keepFocus}
            style={[styles.list, {borderColor: divider}]}
        >
            {options.map((option) => (
                <ListRow
                    key={option.id}
                    id={idOf(option)}
                    role="option"
                    tabIndex={-1}
                    selected={option === highlighted}
                    left={
                        <Avatar
                            name={option.name || option.address}
                            icon={option.address ? undefined : 'people'}
                            size={34}
                        />
                    }
                    title={option.name || option.address}
                    subtitle={
                        option.address ? option.name && option.address : t('listOf', {count: option.recipients.length})
                    }
                    lines={1}
                    mark={
                        option.address &&
                        hasKey(option) && <Icon name="key" size={16} color="primary" label={t('hasKey')} />
                    }
                    onPress={() => onChoose(option)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: {borderBottomWidth: HAIRLINE},
});
