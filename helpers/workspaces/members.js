import {allows} from '@/common/workspaces/rights';

export const nameOfMember = ({displayName, address}) => displayName || address;

export const isOnlyAdmin = ({adminUserIds}, userId) => adminUserIds.length === 1 && adminUserIds[0] === userId;

/** The folders above a resource that the workspace lists, outermost first. */
export function ancestorsOf(resource, resources) {
    const parent = resource.parentId && resources.find(({id}) => id === resource.parentId);
    return parent ? [...ancestorsOf(parent, resources), parent] : [];
}

/** The strongest right that reaches a resource from the folders above it, or null. */
export function inheritedRight(member, resource, resources) {
    return ancestorsOf(resource, resources)
        .map(({id}) => member.rights[id] ?? null)
        .reduce((strongest, right) => (allows(strongest, right) ? strongest : right), null);
}
