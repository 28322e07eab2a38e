import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {leaveAccount} from '@/components/shell/signOut';
import {Banner, Button, inform, ListRow, Screen, Section} from '@/components/ui';
import {isOnlyAdmin} from '@/helpers/workspaces/members';
import {useAccount} from '@/hooks/useAccount';
import {useWorkspaces} from '@/hooks/workspaces/useWorkspaces';
import {askPassword} from './askPassword';

const CONSEQUENCES = {
    closes: 'log-out-outline',
    purge: 'trash-outline',
    stays: 'people-outline',
    address: 'at-outline',
};

export default function DeletionScreen() {
    const {t} = useTranslation('settings');
    const account = useAccount();
    const {address} = account;
    const toHandOver = useWorkspaces().data?.filter(
        (workspace) => isOnlyAdmin(workspace, account.id) && workspace.memberCount > 1,
    );

    async function closeAccount(password) {
        await account.api.post('/account/deletion', {password});
        await leaveAccount(account);
        inform({title: t('deletion.done'), message: t('deletion.doneMessage')});
    }

    const request = () =>
        askPassword({
            title: t('deletion.question', {address}),
            message: t('confirmWithPassword'),
            confirmLabel: t('delete'),
            destructive: true,
            onSubmit: closeAccount,
        });

    return (
        <Screen scroll title={t('deletion.title')} back="/settings">
            <Banner rounded tone="warning" title={t('deletion.warning')} message={t('deletion.warningMessage')} />
            <Section title={t('deletion.what')}>
                {Object.entries(CONSEQUENCES).map(([name, icon]) => (
                    <ListRow key={name} icon={icon} iconColor="muted" title={t(`deletion.${name}`, {address})} />
                ))}
            </Section>
            {toHandOver?.map(({id, name}) => (
                <Banner
                    key={id}
                    rounded
                    message={t('errors.hand_over_workspaces', {workspaces: name})}
                    action={{label: t('open'), onPress: () => router.push(`/workspaces/${id}`)}}
                />
            ))}
            <Button destructive title={t('deletion.action')} onPress={request} />
        </Screen>
    );
}
