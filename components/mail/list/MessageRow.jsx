import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {Box, Icon, IconButton, radius, space, Text, tickable, Touchable, useColors} from '@/components/ui';
import {fetchAhead} from '@/helpers/mail/ahead';
import {reportFailure} from '@/helpers/notices';
import {usePreview} from '@/hooks/mail/usePreview';
import {useReadAhead} from '@/hooks/mail/useReadAhead';
import {asActions, commandsFor} from '../commands';
import Swipeable from '../Swipeable';
import RowFace from './RowFace';

/** What a screen reader on a phone offers in place of the swipes. */
function spokenActions(commands) {
    const actions = asActions(...Object.values(commands));
    return {
        accessibilityActions: actions.map(({label}) => ({name: label, label})),
        onAccessibilityAction: ({nativeEvent}) =>
            reportFailure(actions.find(({label}) => label === nativeEvent.actionName).onPress),
    };
}

/** `ticked` is undefined unless the list is in selection mode. */
function MessageRow({row, isOpen, ticked, swipeSetting, onOpen, onTick}) {
    useTranslation('mail');
    const colors = useColors();
    const preview = usePreview(row.account, row);
    useReadAhead(row);
    const [direction, setDirection] = useState(0);
    const [hoveredId, setHoveredId] = useState(null);
    const [touchedId, setTouchedId] = useState(null);
    const selecting = ticked !== undefined;

    // Most rows only scroll by. In a browser nothing asks for their commands until a pointer comes.
    const isReached = Platform.OS !== 'web' || hoveredId === row.id || touchedId === row.id;
    const commands = isReached && !selecting ? commandsFor([row]) : {};
    const {archive, move, remove, toggleRead} = commands;
    const leftward = (swipeSetting === 'archive' && archive) || move || remove;
    const run = (command) => command && (() => reportFailure(command.onPress));

    return (
        <Box
            style={direction !== 0 && styles.swiped}
            onPointerDown={() => setTouchedId(row.id)}
            onPointerMove={({nativeEvent}) => nativeEvent.pointerType === 'mouse' && setHoveredId(row.id)}
            onPointerLeave={() => setHoveredId(null)}
        >
            {direction < 0 && leftward && (
                <SwipeHint
                    command={leftward}
                    color={leftward === remove ? colors.errorFill : colors.successFill}
                    side={styles.atRight}
                />
            )}
            {direction > 0 && toggleRead && <SwipeHint command={toggleRead} color={colors.primaryFill} />}
            <Swipeable
                onSwipeLeft={run(leftward)}
                onSwipeRight={run(toggleRead)}
                slidesOut={leftward === archive}
                onDrag={setDirection}
            >
                <Touchable
                    {...tickable(ticked)}
                    testID="message-row"
                    selected={isOpen || undefined}
                    onPressIn={() => !selecting && fetchAhead(row)}
                    onPress={() => (selecting ? onTick(row) : onOpen(row))}
                    onLongPress={remove ? () => onTick(row) : undefined}
                    style={[styles.face, {backgroundColor: (ticked ?? isOpen) ? colors.primarySoft : colors.surface}]}
                    {...(Platform.OS !== 'web' && spokenActions(commands))}
                >
                    <RowFace row={row} preview={preview} ticked={ticked} />
                </Touchable>
                {hoveredId === row.id && direction === 0 && remove && (
                    <Box style={[styles.underMouse, {backgroundColor: colors.raised}]}>
                        {asActions(archive, remove, toggleRead).map((action) => (
                            <IconButton
                                key={action.label}
                                size={18}
                                color="muted"
                                tabIndex={-1}
                                style={styles.mouseButton}
                                {...action}
                            />
                        ))}
                    </Box>
                )}
            </Swipeable>
        </Box>
    );
}

export default memo(MessageRow);

function SwipeHint({command, color, side}) {
    return (
        <Box aria-hidden style={[StyleSheet.absoluteFill, styles.behind, side, {backgroundColor: color}]}>
            <Box style={styles.hint}>
                <Icon name={command.icon} color="onFill" />
                <Text variant="caption" weight="semibold" color="onFill">
                    {command.label}
                </Text>
            </Box>
        </Box>
    );
}

const styles = StyleSheet.create({
    face: {flexDirection: 'row'},
    swiped: {position: 'relative', overflow: 'hidden'},
    behind: {paddingHorizontal: space.xl, justifyContent: 'center', alignItems: 'flex-start'},
    atRight: {alignItems: 'flex-end'},
    hint: {alignItems: 'center', gap: space.xs},
    underMouse: {
        position: 'absolute',
        top: 5,
        right: space.sm,
        flexDirection: 'row',
        borderRadius: radius.control,
        boxShadow: '0 1px 4px rgba(0, 0, 0, 0.22)',
    },
    mouseButton: {width: 34, height: 30, borderRadius: radius.control},
});
