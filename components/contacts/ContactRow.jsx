import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar, Box, HAIRLINE, space, Text, Touchable, useColors} from '@/components/ui';

function ContactRow({contact, bookName, selected, indexed, onOpen}) {
    const {divider} = useColors();
    const {name, kind, emails, phones, company} = contact;
    const detail = [emails[0], phones[0], company].find((text) => text && text !== name);
    return (
        <Touchable selected={selected} onPress={() => onOpen(contact.id)} style={styles.row}>
            <Avatar name={name} icon={kind === 'group' ? 'people' : undefined} />
            <Box style={[styles.beside, indexed && styles.beforeIndex, {borderColor: divider}]}>
                <Box style={styles.line}>
                    <Text weight="medium" numberOfLines={1} style={styles.name}>
                        {name}
                    </Text>
                    <Text variant="caption" color="muted" numberOfLines={1} style={styles.book}>
                        {bookName}
                    </Text>
                </Box>
                {detail && (
                    <Text variant="footnote" color="muted" numberOfLines={1}>
                        {detail}
                    </Text>
                )}
            </Box>
        </Touchable>
    );
}

export default memo(ContactRow);

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, gap: space.md},
    beside: {
        flex: 1,
        minHeight: 60,
        paddingVertical: space.sm,
        paddingRight: space.lg,
        justifyContent: 'center',
        borderBottomWidth: HAIRLINE,
    },
    beforeIndex: {paddingRight: space.xxl},
    line: {flexDirection: 'row', alignItems: 'baseline', gap: space.sm},
    name: {flex: 1},
    book: {maxWidth: '40%'},
});
