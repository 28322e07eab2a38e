import {useTranslation} from 'react-i18next';
import {emailAddress, name as nameSchema} from '@/common/schemas';
import {EMAIL} from '@/components/auth/fields';
import SharedKeyNotice from '@/components/keys/SharedKeyNotice';
import {
    Avatar,
    Chip,
    confirm,
    goBack,
    inform,
    ListRow,
    prompt,
    QueryState,
    Screen,
    Section,
    VERBATIM,
} from '@/components/ui';
import {deleteWorkspace, inviteMember, leaveWorkspace, renameWorkspace} from '@/helpers/workspaces/actions';
import {isOnlyAdmin, nameOfMember} from '@/helpers/workspaces/members';
import {useAccount} from '@/hooks/useAccount';
import {useWorkspace} from '@/hooks/workspaces/useWorkspaces';
import SharedSection from './SharedSection';

export default function WorkspaceScreen({id}) {
    const {t} = useTranslation('workspaces');
    const query = useWorkspace(id);
    return (
        <Screen scroll title={query.data?.name ?? t('one')} back="/workspaces">
            <QueryState query={query}>
                {(workspace) => (
                    <>
                        <SharedKeyNotice workspaceId={id} />
                        <Members workspace={workspace} />
                        <SharedSection workspace={workspace} />
                        <Housekeeping workspace={workspace} />
                    </>
                )}
            </QueryState>
        </Screen>
    );
}

function Members({workspace}) {
    const {t} = useTranslation('workspaces');
    const account = useAccount();
    const isAdmin = workspace.role === 'admin';

    const invite = () =>
        prompt({
            title: t('invite.title'),
            message: t('invite.message'),
            label: t('auth:address'),
            confirmLabel: t('invite.action'),
            schema: emailAddress,
            ...EMAIL,
            onSubmit: (address) => inviteMember(account, workspace.id, address),
        });

    const standingOf = ({joined, role}) =>
        joined ? role === 'admin' && <Chip tone="info" label={t('roles.admin')} /> : <Chip label={t('invited')} />;

    return (
        <Section title={t('members')}>
            {workspace.members.map((member) => (
                <ListRow
                    key={member.userId}
                    left={<Avatar name={nameOfMember(member)} size={36} />}
                    title={member.userId === account.id ? t('me', {name: nameOfMember(member)}) : nameOfMember(member)}
                    subtitle={member.address}
                    lines={1}
                    mark={standingOf(member)}
                    href={isAdmin ? `/workspaces/${workspace.id}/members/${member.userId}` : undefined}
                />
            ))}
            {isAdmin && <ListRow adds icon="person-add-outline" title={t('invite.title')} onPress={invite} />}
        </Section>
    );
}

function Housekeeping({workspace}) {
    const {t} = useTranslation('workspaces');
    const account = useAccount();
    const {id, name} = workspace;
    const isAdmin = workspace.role === 'admin';

    const rename = () =>
        prompt({
            title: t('renameIt'),
            label: t('name'),
            initialValue: name,
            schema: nameSchema,
            onSubmit: (typed) => renameWorkspace(account, id, typed),
        });

    async function leave() {
        if (isOnlyAdmin(workspace, account.id))
            return inform({title: t('leave.onlyAdmin'), message: t('errors.last_admin')});
        const question = {title: t('leave.question', {name}), message: t('leave.message')};
        if (!(await confirm({...question, confirmLabel: t('leave.action'), destructive: true}))) return;
        await leaveWorkspace(account, id);
        goBack('/workspaces');
    }

    const remove = () =>
        prompt({
            title: t('deletion.question', {name}),
            message: t('deletion.message'),
            label: t('deletion.typeName'),
            confirmLabel: t('delete'),
            destructive: true,
            schema: nameSchema.refine((typed) => typed.toLowerCase() === name.toLowerCase(), 'other_name'),
            ...VERBATIM,
            onSubmit: () => deleteWorkspace(account, id).then(() => goBack('/workspaces')),
        });

    return (
        <Section>
            {isAdmin && <ListRow icon="create-outline" title={t('renameIt')} onPress={rename} />}
            <ListRow destructive icon="exit-outline" title={t('leave.title')} onPress={leave} />
            {isAdmin && <ListRow destructive icon="trash-outline" title={t('deletion.title')} onPress={remove} />}
        </Section>
    );
}
