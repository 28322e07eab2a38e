import {router} from 'expo-router';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {HAIRLINE, space, useColors} from '@/components/ui';
import {useAccount} from '@/hooks/useAccount';
import {useFocusPane} from '@/hooks/useFocusPane';
import {goToList} from '../navigation';
import FolderRows from './FolderRows';
import LabelRows from './LabelRows';
import MailboxRows from './MailboxRows';
import {SwitcherRow} from './SwitcherRow';

/** Every account's mailboxes, then the folders and labels of the open one. `onChosen` hears that the user goes on. */
export default function Switcher(props) {
    const colors = useColors();
    return (
        <SafeAreaView
            {...useFocusPane()}
            edges={['top', 'bottom', 'left']}
            style={[styles.fill, {backgroundColor: colors.background}]}
        >
            <Places {...props} />
        </SafeAreaView>
    );
}

// The pane is drawn again with each message that opens beside it.
const Places = memo(function Places({place, onChosen}) {
    const {t} = useTranslation('workspaces');
    const account = useAccount();
    const colors = useColors();

    function open(params, owner = account) {
        onChosen?.();
        goToList(owner, {mailbox: place.mailbox.id, ...params});
    }

    function leaveFor(href) {
        onChosen?.();
        router.push(href);
    }

    return (
        <ScrollView contentContainerStyle={styles.content}>
            <MailboxRows place={place} onOpen={open} onAddAccount={() => leaveFor('/sign-in')} />
            <FolderRows place={place} onOpen={open} />
            <LabelRows place={place} onOpen={open} />
            <View style={[styles.foot, {borderTopColor: colors.border}]}>
                <SwitcherRow icon="people-outline" title={t('title')} onPress={() => leaveFor('/workspaces')} />
            </View>
        </ScrollView>
    );
});

const styles = StyleSheet.create({
    fill: {flex: 1},
    foot: {marginTop: space.sm, paddingTop: space.sm, borderTopWidth: HAIRLINE},
    content: {paddingHorizontal: space.sm, paddingBottom: space.lg},
});
