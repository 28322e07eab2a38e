import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {displayName} from '@/common/accounts/schemas';
import ExpiredNotice from '@/components/auth/ExpiredNotice';
import {showAccount} from '@/components/shell/navigation';
import {Avatar, Icon, ListRow, prompt, Section, space, Text, Touchable} from '@/components/ui';
import {useAccount, useAccounts, useExpiredAccounts} from '@/hooks/useAccount';

/** Who I am, and the other accounts on this device. */
export default function AccountSections() {
    const {t} = useTranslation('settings');
    const account = useAccount();
    const others = useAccounts().filter((other) => other !== account);
    const expired = useExpiredAccounts();
    const {user} = account;

    const rename = () =>
        prompt({
            title: t('displayName'),
            message: t('displayNameMessage'),
            label: t('name'),
            initialValue: user.displayName,
            schema: displayName,
            onSubmit: async (name) => account.setUser(await account.api.patch('/account', {displayName: name})),
        });

    return (
        <>
            {expired.map((gone) => (
                <ExpiredNotice
                    key={gone.id}
                    account={gone}
                    action={{label: t('auth:signIn'), onPress: () => router.push('/sign-in')}}
                />
            ))}
            <Section>
                <Touchable onPress={rename} style={styles.profile}>
                    <Avatar name={user.displayName || user.address} size={56} />
                    <View style={styles.names}>
                        <Text variant="title" color={user.displayName ? 'text' : 'primary'} numberOfLines={2}>
                            {user.displayName || t('noName')}
                        </Text>
                        <Text variant="callout" color="muted">
                            {user.address}
                        </Text>
                    </View>
                    <Icon name="create-outline" size={18} color="muted" label={t('rename')} />
                </Touchable>
                {others.map((other) => (
                    <ListRow
                        key={other.id}
                        icon="swap-horizontal-outline"
                        title={other.address}
                        onPress={() => showAccount(other)}
                    />
                ))}
                <ListRow icon="person-add-outline" title={t('addAccount')} href="/sign-in" />
            </Section>
        </>
    );
}

const styles = StyleSheet.create({
    profile: {padding: space.lg, gap: space.md, flexDirection: 'row', alignItems: 'center'},
    names: {flex: 1},
});
