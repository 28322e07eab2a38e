import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LabelChips} from '@/components/labels';
import {Avatar, Button, Chip, space, Text} from '@/components/ui';
import {call, writeTo} from './reach';

export default function ContactHeading({contact}) {
    const {t} = useTranslation('contacts');
    const {name, kind, photo, jobTitle, company, emails, phones} = contact;
    const work = [jobTitle, company].filter((text) => text && text !== name).join(' · ');
    return (
        <View style={styles.heading}>
            <Avatar name={name} uri={photo} icon={kind === 'group' ? 'people' : undefined} size={92} />
            <View style={styles.names}>
                <Text heading variant="title" center selectable>
                    {name || t('noName')}
                </Text>
                {Boolean(work) && (
                    <Text variant="callout" color="muted" center selectable>
                        {work}
                    </Text>
                )}
            </View>
            <View style={styles.line}>
                <Chip icon="book-outline" label={contact.bookName} />
                <LabelChips scope="contact" labelIds={contact.labelIds} />
            </View>
            <View style={[styles.line, styles.actions]}>
                {emails.length > 0 && (
                    <Button
                        variant="tinted"
                        icon="mail-outline"
                        title={t('write')}
                        onPress={() => writeTo(contact, emails[0])}
                        style={styles.action}
                    />
                )}
                {phones.length > 0 && (
                    <Button
                        variant="tinted"
                        icon="call-outline"
                        title={t('call')}
                        onPress={() => call(phones[0])}
                        style={styles.action}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: {alignItems: 'center', gap: space.md},
    names: {alignSelf: 'stretch', gap: 2},
    line: {
        alignSelf: 'stretch',
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
    },
    actions: {width: '100%', maxWidth: 408, alignSelf: 'center'},
    action: {flexGrow: 1, minWidth: '45%'},
});
