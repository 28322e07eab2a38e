import {useQuery} from '@tanstack/react-query';
import {workspaceQuery, workspacesQuery} from '@/helpers/workspaces/queries';
import {useAccount} from '../useAccount';

/** The user's workspaces, and as those not `joined`, their invitations. */
export const useWorkspaces = () => useQuery(workspacesQuery(useAccount()));

/** One workspace with its members and resources. */
export const useWorkspace = (id) => useQuery({...workspaceQuery(useAccount(), id), staleTime: 0});
