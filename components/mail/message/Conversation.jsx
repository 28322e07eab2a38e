import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {LabelChips} from '@/components/labels';
import {Box, Button, IconButton, Screen, showActions, space, Text, useWide} from '@/components/ui';
import {conversationRow, isSealed} from '@/helpers/mail/rows';
import {useLock} from '@/hooks/keys/useLock';
import {useContent} from '@/hooks/mail/useContent';
import {useConversation} from '@/hooks/mail/useConversation';
import {useCanWrite} from '@/hooks/mail/useMailboxes';
import {usePreview} from '@/hooks/mail/usePreview';
import {useAccount} from '@/hooks/useAccount';
import {useIsDrawn} from '@/hooks/useIsDrawn';
import {useShortcuts} from '@/hooks/useShortcuts';
import {asActions, asShortcuts, commandsFor} from '../commands';
import Toolbar from '../Toolbar';
import {STAR_COLOR, subjectOf} from '../wording';
import Letters from './Letters';
import {answerCommands, inspectingCommands} from './messageCommands';

/** `frame` has the props of the Screen. */
export default function Conversation({message, frame, onLeave}) {
    const {t} = useTranslation('mail');
    const account = useAccount();
    const {requestUnlock} = useLock();
    const isDrawn = useIsDrawn();
    const conversation = useConversation(message, {mayFetch: isDrawn});
    const {content} = useContent(message);
    const preview = usePreview(account, message);
    const canWrite = useCanWrite(message.mailboxId);

    const sealed = isSealed(message);
    useEffect(() => {
        if (sealed) requestUnlock();
    }, [sealed, requestUnlock]);

    const row = {...conversationRow(message, conversation), account};
    const commands = commandsFor(canWrite ? [row] : [], {onGone: onLeave, onMarkedUnread: onLeave});
    const {archive, toInbox, remove, move, label, toggleStar, ...others} = commands;
    const answers = answerCommands(row);
    useShortcuts([
        ...asShortcuts(answers),
        ...asShortcuts(commands),
        {keys: 'escape', label: t('shortcuts.close'), run: onLeave},
    ]);

    const showMore = () =>
        showActions({
            title: t('more'),
            actions: asActions(archive && toInbox, ...Object.values(others), ...inspectingCommands(row, content)),
        });
    const more = {icon: 'ellipsis-horizontal-circle-outline', label: t('more'), onPress: showMore};
    // The text comes a frame before the buttons, except in a pane, where they would blink at each step.
    const hasButtons = useWide() || isDrawn;

    return (
        <Screen
            {...frame}
            actions={hasButtons && asActions(archive || toInbox, remove, move, label, more)}
            footer={answers.forward && <Answers commands={hasButtons ? answers : {}} />}
        >
            <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
                <Box style={styles.top}>
                    <Box style={styles.topic}>
                        <Text heading variant="title" selectable>
                            {subjectOf(message, content ?? preview)}
                        </Text>
                        <LabelChips scope="mail" labelIds={message.labelIds} />
                    </Box>
                    {toggleStar && (
                        <IconButton
                            {...asActions(toggleStar)[0]}
                            size={21}
                            color={message.starred ? STAR_COLOR : 'muted'}
                        />
                    )}
                </Box>
                <Letters conversation={conversation} openedId={message.id} />
            </ScrollView>
        </Screen>
    );
}

function Answers({commands}) {
    const {t} = useTranslation('mail');
    return (
        <Toolbar label={t('actions')}>
            {asActions(...Object.values(commands)).map(({label, ...button}) => (
                <Button key={label} small variant="plain" title={label} style={styles.answer} {...button} />
            ))}
        </Toolbar>
    );
}

const styles = StyleSheet.create({
    page: {width: '100%', maxWidth: 900, alignSelf: 'center', paddingBottom: space.xl},
    top: {flexDirection: 'row', paddingLeft: space.lg, paddingRight: space.xs},
    topic: {flex: 1, gap: space.sm, paddingTop: space.sm, paddingRight: space.md},
    answer: {flexGrow: 1, maxWidth: 260, paddingHorizontal: space.sm},
});
