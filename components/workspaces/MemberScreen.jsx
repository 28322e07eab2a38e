import {useTranslation} from 'react-i18next';
import {notFound} from '@/common/errors';
import {role as roleSchema} from '@/common/workspaces/schemas';
import {Avatar, confirm, ErrorState, goBack, ListRow, QueryState, Screen, Section, Select} from '@/components/ui';
import {removeMember, updateMember} from '@/helpers/workspaces/actions';
import {ancestorsOf, nameOfMember} from '@/helpers/workspaces/members';
import {useAccount} from '@/hooks/useAccount';
import {useWorkspace} from '@/hooks/workspaces/useWorkspaces';
import {ICON_OF_KIND} from './kinds';
import RightRow from './RightRow';

/** For admins: one member's role and rights. */
export default function MemberScreen({workspaceId, userId}) {
    const query = useWorkspace(workspaceId);
    const member = query.data?.role === 'admin' ? query.data.members.find((each) => each.userId === userId) : undefined;
    return (
        <Screen
            scroll
            title={member && nameOfMember(member)}
            subtitle={query.data?.name}
            back={`/workspaces/${workspaceId}`}
        >
            <QueryState query={query}>
                {({resources}) =>
                    member ? <Member member={member} resources={resources} /> : <ErrorState error={notFound()} />
                }
            </QueryState>
        </Screen>
    );
}

function Member({member, resources}) {
    const {t} = useTranslation('workspaces');
    const account = useAccount();
    const isMe = member.userId === account.id;
    const name = nameOfMember(member);
    const close = () => goBack(`/workspaces/${member.workspaceId}`);
    const roles = roleSchema.options.map((role) => ({
        value: role,
        label: t(`roles.${role}`),
        hint: t(`roleHints.${role}`),
    }));
    const listed = resources.filter(({id, parentId}) => !parentId || member.rights[id]);

    async function changeRole(role) {
        const question = {title: t('stepDown.question'), message: t('stepDown.message'), confirmLabel: t('continue')};
        if (isMe && !(await confirm(question))) return;
        await updateMember(account, member, {role});
        if (isMe) close();
    }

    async function remove() {
        const question = {title: t('removal.question', {name}), message: t('removal.message')};
        if (member.joined && !(await confirm({...question, confirmLabel: t('remove'), destructive: true}))) return;
        close();
        await removeMember(account, member);
    }

    return (
        <>
            <Section footer={t(`roleHints.${member.role}`)}>
                <ListRow
                    left={<Avatar name={name} />}
                    title={member.address}
                    subtitle={member.joined ? undefined : t('notJoined')}
                />
                <Select row label={t('role')} value={member.role} options={roles} onChange={changeRole} />
            </Section>
            {member.role === 'member' && (
                <Section title={t('rightsTitle')} footer={listed.length === 0 && t('nothingShared')}>
                    {listed.map((resource) => (
                        <RightRow
                            key={resource.id}
                            icon={ICON_OF_KIND[resource.kind]}
                            label={resource.name}
                            hint={
                                ancestorsOf(resource, resources)
                                    .map((folder) => folder.name)
                                    .join(' / ') || t(`kinds.${resource.kind}`)
                            }
                            {...{member, resource, resources}}
                        />
                    ))}
                </Section>
            )}
            {!isMe && (
                <Section>
                    <ListRow
                        destructive
                        icon="person-remove-outline"
                        title={member.joined ? t('removal.title') : t('removal.invitation')}
                        onPress={remove}
                    />
                </Section>
            )}
        </>
    );
}
