import {createSharedKeyring, updateSharedKeys} from '../keys/sharing';
import {showError} from '../notices';

const ROUTE_OF_KIND = {
    mailbox: '/mailboxes',
    drive_folder: '/drive/folders',
    calendar: '/calendars',
    address_book: '/address-books',
};

async function thenRefresh({queryClient}, request) {
    const answer = await request;
    await queryClient.invalidateQueries({queryKey: ['workspaces']});
    return answer;
}

const pathOf = ({workspaceId, userId}) => `/workspaces/${workspaceId}/members/${userId}`;

export const createWorkspace = (account, name) => thenRefresh(account, account.api.post('/workspaces', {name}));
export const renameWorkspace = (account, id, name) =>
    thenRefresh(account, account.api.patch(`/workspaces/${id}`, {name}));
export const deleteWorkspace = (account, id) => thenRefresh(account, account.api.delete(`/workspaces/${id}`));
export const inviteMember = (account, id, address) =>
    thenRefresh(account, account.api.post(`/workspaces/${id}/members`, {address}));
export const acceptInvitation = (account, id) => thenRefresh(account, account.api.post(`/workspaces/${id}/accept`));

/** Also declines an invitation. */
export const leaveWorkspace = (account, workspaceId) =>
    thenRefresh(account, account.api.delete(pathOf({workspaceId, userId: account.id})));

/** Changes `{role, rights}`, and hands out or replaces the shared keys that this affects. */
export async function updateMember(account, member, changes) {
    await thenRefresh(account, account.api.patch(pathOf(member), changes));
    await updateSharedKeys(account, {admit: member.address});
}

export async function removeMember(account, member) {
    await thenRefresh(account, account.api.delete(pathOf(member)));
    await updateSharedKeys(account);
}

export async function createSharedResource(account, workspaceId, kind, fields) {
    const resource = await thenRefresh(account, account.api.post(ROUTE_OF_KIND[kind], {...fields, workspaceId}));
    // The mailbox exists either way, and its workspace offers to make a key that is missing.
    if (kind === 'mailbox') await createSharedKeyring(account, {resourceId: resource.id}).catch(showError);
    return resource;
}
