/** Makes a workspace through the API, with `admin` as its admin and `members` joined. */
export async function createTeam(admin, members, name = 'Harbour Studio') {
    const {id} = await admin.api.post('/workspaces', {name});
    const pathOf = (member) => `/workspaces/${id}/members/${member.id}`;
    for (const member of members) {
        await admin.api.post(`/workspaces/${id}/members`, {address: member.address});
        await member.api.post(`/workspaces/${id}/accept`);
    }
    return {
        id,
        grant: (member, resourceId, right) => admin.api.patch(pathOf(member), {rights: {[resourceId]: right}}),
        remove: (member) => admin.api.delete(pathOf(member)),
    };
}
