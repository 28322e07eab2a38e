import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {name as nameSchema} from '@/common/schemas';
import {Avatar, Button, EmptyState, ListRow, prompt, QueryState, Screen, Section, space} from '@/components/ui';
import {acceptInvitation, createWorkspace, leaveWorkspace} from '@/helpers/workspaces/actions';
import {useAccount} from '@/hooks/useAccount';
import {useWorkspaces} from '@/hooks/workspaces/useWorkspaces';

export default function WorkspacesScreen() {
    const {t} = useTranslation('workspaces');
    const account = useAccount();
    const query = useWorkspaces();

    const create = () =>
        prompt({
            title: t('new'),
            label: t('name'),
            confirmLabel: t('create'),
            schema: nameSchema,
            onSubmit: async (name) => router.push(`/workspaces/${(await createWorkspace(account, name)).id}`),
        });
    const creation = {label: t('new'), onPress: create};

    return (
        <Screen
            scroll
            title={t('title')}
            back="/settings"
            actions={[query.data?.length > 0 && {icon: 'add', ...creation}]}
        >
            <QueryState query={query}>
                {(workspaces) =>
                    workspaces.length > 0 ? (
                        <Lists workspaces={workspaces} />
                    ) : (
                        <EmptyState
                            icon="people-outline"
                            title={t('none')}
                            message={t('noneMessage')}
                            action={creation}
                        />
                    )
                }
            </QueryState>
        </Screen>
    );
}

function Lists({workspaces}) {
    const {t} = useTranslation('workspaces');
    const invitations = workspaces.filter(({joined}) => !joined);
    const mine = workspaces.filter(({joined}) => joined);

    return (
        <>
            {invitations.length > 0 && (
                <Section title={t('invitations')}>
                    {invitations.map((workspace) => (
                        <Invitation key={workspace.id} {...workspace} />
                    ))}
                </Section>
            )}
            {mine.length > 0 && (
                <Section title={t('mine')}>
                    {mine.map(({id, name, role, memberCount}) => (
                        <ListRow
                            key={id}
                            left={<Avatar name={name} />}
                            title={name}
                            subtitle={`${t(`roles.${role}`)} · ${t('memberCount', {count: memberCount})}`}
                            lines={2}
                            href={`/workspaces/${id}`}
                        />
                    ))}
                </Section>
            )}
        </>
    );
}

function Invitation({id, name, invitedBy}) {
    const {t} = useTranslation('workspaces');
    const account = useAccount();
    return (
        <View>
            <ListRow
                left={<Avatar name={name} />}
                title={name}
                subtitle={invitedBy && t('invitedBy', {name: invitedBy})}
                lines={2}
            />
            <View style={styles.answers}>
                <Button
                    small
                    variant="tinted"
                    title={t('decline')}
                    onPress={() => leaveWorkspace(account, id)}
                    style={styles.answer}
                />
                <Button small title={t('accept')} onPress={() => acceptInvitation(account, id)} style={styles.answer} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    answers: {flexDirection: 'row', gap: space.sm, padding: space.lg, paddingTop: space.xs},
    answer: {flex: 1},
});
