import {useTranslation} from 'react-i18next';
import {IconButton, showActions, Text} from '@/components/ui';
import {useShortcuts} from '@/hooks/useShortcuts';
import {asActions, asShortcuts, commandsFor} from '../commands';
import Toolbar from '../Toolbar';

/** What can be done to the ticked rows. */
export default function SelectionBar({selection}) {
    const {t} = useTranslation('mail');
    const commands = commandsFor(selection.isGrowing ? [] : selection.rows, {onGone: selection.end});
    const {toggleRead, archive, toInbox, move, remove, ...others} = commands;
    const inMenu = asActions(archive && toInbox, ...Object.values(others));
    const more = {
        icon: 'ellipsis-horizontal',
        label: t('more'),
        onPress: () => showActions({title: t('more'), actions: inMenu}),
    };
    const buttons = asActions(toggleRead, archive || toInbox, move, remove, inMenu.length > 0 && more);
    useShortcuts([...asShortcuts(commands), {keys: 'escape', run: selection.end}]);

    return (
        <Toolbar label={t('actions')}>
            {buttons.map((button) => (
                <IconButton key={button.label} {...button} />
            ))}
            {buttons.length === 0 && (
                <Text variant="footnote" color="muted">
                    {t(selection.isGrowing ? 'selectingAll' : 'selectHint')}
                </Text>
            )}
        </Toolbar>
    );
}
