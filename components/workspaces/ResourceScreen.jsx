import {useTranslation} from 'react-i18next';
import {notFound} from '@/common/errors';
import {ErrorState, ListRow, QueryState, Screen, Section} from '@/components/ui';
import {nameOfMember} from '@/helpers/workspaces/members';
import {useWorkspace} from '@/hooks/workspaces/useWorkspaces';
import RightRow from './RightRow';

/** For admins: who may use one mailbox, folder, calendar or address book. */
export default function ResourceScreen({workspaceId, resourceId}) {
    const query = useWorkspace(workspaceId);
    const resource = query.data?.role === 'admin' ? query.data.resources.find(({id}) => id === resourceId) : undefined;
    return (
        <Screen scroll title={resource?.name} subtitle={query.data?.name} back={`/workspaces/${workspaceId}`}>
            <QueryState query={query}>
                {(workspace) =>
                    resource ? <Access workspace={workspace} resource={resource} /> : <ErrorState error={notFound()} />
                }
            </QueryState>
        </Screen>
    );
}

function Access({workspace: {id, members, resources}, resource}) {
    const {t} = useTranslation('workspaces');
    const subfolders = resources.filter(({parentId}) => parentId === resource.id);
    return (
        <>
            <Section title={t('access')} footer={t(`accessHints.${resource.kind}`)}>
                {members.map((member) => (
                    <RightRow
                        key={member.userId}
                        label={nameOfMember(member)}
                        hint={member.address}
                        {...{member, resource, resources}}
                    />
                ))}
            </Section>
            {subfolders.length > 0 && (
                <Section title={t('subfolders')}>
                    {subfolders.map((folder) => (
                        <ListRow
                            key={folder.id}
                            icon="folder-outline"
                            title={folder.name}
                            lines={1}
                            href={`/workspaces/${id}/shared/${folder.id}`}
                        />
                    ))}
                </Section>
            )}
        </>
    );
}
