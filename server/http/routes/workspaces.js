import {id, idParams, pageOf, wholePage} from '../../../common/schemas.js';
import {
    invitation,
    memberChanges,
    workspace,
    workspaceDetail,
    workspaceFields,
} from '../../../common/workspaces/schemas.js';
import {acceptInvitation, inviteMember, removeMember, updateMember} from '../../workspaces/members.js';
import {getWorkspace, listWorkspaces} from '../../workspaces/overview.js';
import {createWorkspace, deleteWorkspace, renameWorkspace} from '../../workspaces/workspaces.js';
import {routesAbout} from '../describe.js';

const route = routesAbout('Workspaces');
const memberParams = idParams.extend({userId: id});

export default async function workspaceRoutes(app) {
    const {ctx} = app;
    const onWorkspace = (summary, more) => route(summary, {params: idParams, answer: workspaceDetail, ...more});
    const thenShow = (change) => async (request) => {
        await change(request);
        return getWorkspace(ctx, request.actor, request.params.id);
    };

    app.get('/workspaces', route('List my workspaces and invitations', {answer: pageOf(workspace)}), async ({actor}) =>
        wholePage(await listWorkspaces(ctx, actor)),
    );

    app.post(
        '/workspaces',
        route('Create a workspace, with me as its admin', {body: workspaceFields, created: workspaceDetail}),
        async ({actor, body}) => getWorkspace(ctx, actor, await createWorkspace(ctx, actor, body)),
    );

    app.get('/workspaces/:id', onWorkspace('A workspace, its members and its resources'), ({actor, params}) =>
        getWorkspace(ctx, actor, params.id),
    );

    app.patch(
        '/workspaces/:id',
        onWorkspace('Rename a workspace', {body: workspaceFields}),
        thenShow(({actor, params, body}) => renameWorkspace(ctx, actor, params.id, body.name)),
    );

    app.delete('/workspaces/:id', route('Delete a workspace and all it owns', {params: idParams}), ({actor, params}) =>
        deleteWorkspace(ctx, actor, params.id),
    );

    app.post(
        '/workspaces/:id/members',
        onWorkspace('Invite a user', {body: invitation}),
        thenShow(({actor, params, body}) => inviteMember(ctx, actor, params.id, body)),
    );

    app.post(
        '/workspaces/:id/accept',
        onWorkspace('Accept my invitation'),
        thenShow(({actor, params}) => acceptInvitation(ctx, actor, params.id)),
    );

    app.patch(
        '/workspaces/:id/members/:userId',
        onWorkspace("Change a member's role or rights", {params: memberParams, body: memberChanges}),
        thenShow(({actor, params, body}) => updateMember(ctx, actor, params.id, params.userId, body)),
    );

    app.delete(
        '/workspaces/:id/members/:userId',
        route('Remove a member; with my own id, leave or decline', {params: memberParams}),
        ({actor, params}) => removeMember(ctx, actor, params.id, params.userId),
    );
}
