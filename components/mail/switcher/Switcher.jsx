import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {space, useColors} from '@/components/ui';
import {useAccount} from '@/hooks/useAccount';
import {goToList} from '../navigation';
import FolderRows from './FolderRows';
import LabelRows from './LabelRows';
import MailboxRows from './MailboxRows';

/** Every account's mailboxes, then the folders and labels of the open one. `onChosen` hears that the user goes on. */
export default function Switcher({place, onChosen}) {
    const account = useAccount();
    const colors = useColors();

    function open(params, owner = account) {
        onChosen?.();
        goToList(owner, {mailbox: place.mailbox.id, ...params});
    }

    return (
        <SafeAreaView edges={['top', 'bottom', 'left']} style={[styles.fill, {backgroundColor: colors.background}]}>
            <ScrollView contentContainerStyle={styles.content}>
                <MailboxRows place={place} onOpen={open} onLeave={onChosen} />
                <FolderRows place={place} onOpen={open} />
                <LabelRows place={place} onOpen={open} />
            </ScrollView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
    content: {paddingHorizontal: space.sm, paddingBottom: space.lg},
});
