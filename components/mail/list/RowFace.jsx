import {StyleSheet, useWindowDimensions} from 'react-native';
import {LabelChips} from '@/components/labels';
import AccountScope from '@/components/shell/AccountScope';
import {Avatar, Box, Chip, HAIRLINE, Icon, space, Text, useColors} from '@/components/ui';
import {formatListDate} from '@/helpers/format';
import {isOutgoing, unreadIn} from '@/helpers/mail/rows';
import {correspondentsOf, sealOf, senderOf, STAR_COLOR, statusOf, subjectOf, t} from '../wording';

const AVATAR = 40;
const PADDING = 11;
const NARROW_LETTER = 5.5;
const LONGEST_LINE = 130;

// Letters that are cut off take as long to lay out as those that show.
const asMuchAsFits = (text, width) => text?.slice(0, Math.min(LONGEST_LINE, width / NARROW_LETTER));

/** The columns of a row. `preview` is what the device has decrypted of it. */
export default function RowFace({row, preview, ticked}) {
    const colors = useColors();
    const {width} = useWindowDimensions();
    const shown = preview ? {...row, ...preview} : row;
    const unread = unreadIn(row) > 0;
    const correspondents = correspondentsOf(shown);
    const seal = sealOf(row);
    const status = statusOf(row);

    return (
        <>
            {unread && (
                <Box role="img" aria-label={t('unread')} style={[styles.dot, {backgroundColor: colors.accent}]} />
            )}
            {ticked === undefined ? (
                <Avatar
                    name={isOutgoing(row) ? correspondents.split(', ')[0] : senderOf(row)}
                    size={AVATAR}
                    style={styles.leading}
                />
            ) : (
                <Icon
                    name={ticked ? 'checkmark-circle' : 'ellipse-outline'}
                    size={28}
                    color={ticked ? 'accent' : 'faint'}
                    style={[styles.leading, styles.tick]}
                />
            )}
            <Box style={[styles.texts, {borderBottomColor: colors.divider}]}>
                <Box style={styles.line}>
                    <Text numberOfLines={1} weight={unread ? 'semibold' : 'medium'} style={styles.shrinks}>
                        {correspondents}
                    </Text>
                    {row.thread?.count > 1 && (
                        <Text variant="footnote" color="muted">
                            {row.thread.count}
                        </Text>
                    )}
                    <Text variant="footnote" color={unread ? 'primary' : 'muted'} style={styles.date}>
                        {formatListDate(row.listedAt)}
                    </Text>
                </Box>
                <Box style={styles.line}>
                    {seal && <Icon name={seal.icon} size={14} color={seal.color} label={seal.label} />}
                    <Text
                        variant="callout"
                        numberOfLines={1}
                        weight={unread ? 'semibold' : 'regular'}
                        style={styles.fills}
                    >
                        {subjectOf(row, preview)}
                    </Text>
                    {row.answered && <Icon name="arrow-undo" label={t('answered')} size={14} color="faint" />}
                    {shown.hasAttachments && <Icon name="attach" label={t('hasAttachments')} size={17} color="muted" />}
                    {row.starred && <Icon name="star" label={t('views.starred')} size={14} color={STAR_COLOR} />}
                </Box>
                <Box style={styles.line}>
                    <Text variant="callout" color="muted" numberOfLines={1} style={styles.fills}>
                        {asMuchAsFits(shown.snippet, width) || (!preview && seal?.label)}
                    </Text>
                    {Boolean(row.snoozedUntil) && (
                        <Chip icon="time-outline" tone="warning" label={formatListDate(row.snoozedUntil)} />
                    )}
                    {row.labelIds.length > 0 && (
                        <AccountScope account={row.account}>
                            <LabelChips scope="mail" labelIds={row.labelIds} most={2} style={styles.labels} />
                        </AccountScope>
                    )}
                    {status && <Chip {...status} />}
                </Box>
            </Box>
        </>
    );
}

const styles = StyleSheet.create({
    // A long press replaces it, so the press must belong to the row.
    leading: {pointerEvents: 'none', marginTop: PADDING, marginLeft: 22, marginRight: space.md},
    dot: {position: 'absolute', left: 7, top: 26.5, width: 9, height: 9, borderRadius: 4.5},
    tick: {width: AVATAR, lineHeight: AVATAR, textAlign: 'center'},
    texts: {flex: 1, gap: 1, paddingVertical: PADDING, paddingRight: space.lg, borderBottomWidth: HAIRLINE},
    line: {minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 5},
    shrinks: {flexShrink: 1},
    fills: {flex: 1},
    date: {marginLeft: 'auto', paddingLeft: space.xs, flexShrink: 0},
    labels: {flexWrap: 'nowrap', maxWidth: '60%'},
});
