import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Box, HAIRLINE, IconButton, radius, showActions, space, Text, useColors} from '@/components/ui';
import {formatDateTime} from '@/helpers/format';
import {servedContent} from '@/helpers/mail/content';
import {useAccount} from '@/hooks/useAccount';
import {asActions, commandsFor} from '../commands';
import {senderOf} from '../wording';
import Byline from './Byline';
import {answerCommands, inspectingCommands} from './messageCommands';

const inFull = (people) => people.map(({name, address}) => (name ? `${name} <${address}>` : address)).join('\n');

/** A letter's sender and recipients: in short, and in full after a press. */
export default function Envelope({message, content, hasMenu}) {
    const {t} = useTranslation('mail');
    const account = useAccount();
    const [expanded, setExpanded] = useState(false);
    const {to, cc, bcc, replyTo} = content ?? servedContent(message);
    const inShort = ({name, address}) => (address.toLowerCase() === account.address ? t('toMe') : name || address);
    const recipients = [...to, ...cc, ...bcc].slice(0, 10).map(inShort).join(', ');

    function showMenu() {
        const row = {...message, account};
        const {toggleStar, remove} = commandsFor([row]);
        showActions({
            title: senderOf(message),
            actions: asActions(
                ...Object.values(answerCommands(row)),
                toggleStar,
                remove,
                ...inspectingCommands(row, content),
            ),
        });
    }

    return (
        <>
            <Box style={styles.top}>
                <Byline
                    message={message}
                    line={recipients ? t('toPeople', {people: recipients}) : t('noRecipients')}
                    chevron={expanded ? 'chevron-up' : 'chevron-down'}
                    aria-expanded={expanded}
                    onPress={() => setExpanded(!expanded)}
                />
                {hasMenu && (
                    <IconButton
                        icon="ellipsis-horizontal"
                        size={19}
                        color="muted"
                        label={t('thisMessage')}
                        onPress={showMenu}
                        style={styles.menu}
                    />
                )}
            </Box>
            {expanded && (
                <Details
                    lines={{
                        from: inFull([{name: message.fromName, address: message.from}]),
                        replyTo: inFull(replyTo),
                        to: inFull(to),
                        cc: inFull(cc),
                        bcc: inFull(bcc),
                        date: formatDateTime(message.sentAt),
                    }}
                />
            )}
        </>
    );
}

function Details({lines}) {
    const {t} = useTranslation('mail');
    const colors = useColors();
    return (
        <Box style={[styles.details, {borderColor: colors.border}]}>
            {Object.entries(lines).map(
                ([name, text]) =>
                    text !== '' && (
                        <Box key={name} style={styles.detail}>
                            <Text variant="footnote" color="muted" style={styles.name}>
                                {t(`envelope.${name}`)}
                            </Text>
                            <Text variant="footnote" selectable style={styles.value}>
                                {text}
                            </Text>
                        </Box>
                    ),
            )}
        </Box>
    );
}

const styles = StyleSheet.create({
    top: {flexDirection: 'row'},
    menu: {marginLeft: -space.md, marginRight: space.xs, marginTop: 1},
    details: {
        marginHorizontal: space.lg,
        marginBottom: space.md,
        padding: space.md,
        gap: 6,
        borderWidth: HAIRLINE,
        borderRadius: radius.card,
    },
    detail: {flexDirection: 'row', gap: space.sm},
    name: {minWidth: 56},
    value: {flex: 1, textAlign: 'left'},
});
