export const workspacesQuery = ({api}) => ({
    queryKey: ['workspaces'],
    queryFn: async () => (await api.get('/workspaces')).items,
});

export const workspaceQuery = ({api}, id) => ({
    queryKey: ['workspaces', id],
    queryFn: () => api.get(`/workspaces/${encodeURIComponent(id)}`),
});
