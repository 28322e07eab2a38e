import {StyleSheet} from 'react-native';
import {Avatar, Box, Chip, Icon, space, Text, Touchable} from '@/components/ui';
import {formatListDate} from '@/helpers/format';
import {senderOf, statusOf} from '../wording';

/** Who wrote a message and when, above one more `line` of text. An open letter's has a `chevron`, and the address. */
export default function Byline({message, line, chevron, ...touch}) {
    const status = statusOf(message);
    return (
        <Touchable style={styles.byline} {...touch}>
            <Avatar name={senderOf(message)} />
            <Box style={styles.texts}>
                <Box style={styles.line}>
                    <Text weight="semibold" numberOfLines={1} style={styles.shrinks}>
                        {senderOf(message)}
                    </Text>
                    {status && <Chip {...status} style={styles.whole} />}
                    <Text variant="footnote" color={message.read || chevron ? 'muted' : 'primary'} style={styles.date}>
                        {formatListDate(message.sentAt)}
                    </Text>
                </Box>
                {Boolean(chevron && message.fromName) && (
                    <Text variant="footnote" color="muted" numberOfLines={1} ellipsizeMode="head">
                        {message.from}
                    </Text>
                )}
                <Box style={styles.line}>
                    <Text variant="footnote" color="muted" numberOfLines={1} style={styles.shrinks}>
                        {line}
                    </Text>
                    {chevron && <Icon name={chevron} size={13} color="muted" />}
                </Box>
            </Box>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    byline: {
        flexGrow: 1,
        flexShrink: 1,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        gap: space.md,
        flexDirection: 'row',
    },
    texts: {flex: 1},
    line: {flexDirection: 'row', alignItems: 'center', gap: 6},
    shrinks: {flexShrink: 1},
    whole: {flexShrink: 0},
    date: {marginLeft: 'auto', flexShrink: 0},
});
