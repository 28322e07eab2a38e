import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '@/components/ui/Avatar';
import {showActions} from '@/components/ui/questions';
import {radius, space} from '@/components/ui/theme';
import {Touchable} from '@/components/ui/Touchable';
import {useAccounts, useCurrentAccount} from '@/hooks/useAccount';
import {showAccount} from './navigation';
import {confirmSignOut} from './signOut';

export default function AccountButton() {
    const {t} = useTranslation('settings');
    const accounts = useAccounts();
    const current = useCurrentAccount();

    const actions = [
        ...accounts.map((account) => ({
            icon: 'person-circle-outline',
            label: account.address,
            selected: account === current,
            onPress: () => showAccount(account),
        })),
        {icon: 'person-add-outline', label: t('addAccount'), onPress: () => router.push('/sign-in')},
        {
            icon: 'log-out-outline',
            label: t('signOut.action'),
            destructive: true,
            onPress: () => confirmSignOut(current),
        },
    ];

    return (
        <Touchable
            aria-haspopup="dialog"
            onPress={() => showActions({title: t('accounts'), actions})}
            style={styles.button}
        >
            <View role="img" aria-label={t('accounts')}>
                <Avatar name={current.user.displayName || current.address} size={36} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {padding: space.xs, borderRadius: radius.pill},
});
