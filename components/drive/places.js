// A place is `{folder}`, `{label}` or `{view: 'trash'}`, and may have the `file` that is open there.
import {router} from 'expo-router';
import {useAtLeast} from '@/components/ui';

export const placeHref = (params) => ({pathname: '/drive', params});
export const goTo = (place) => router.push(placeHref(place));

/** Whether a file opens beside its list, and not over it. */
export const useSideBySide = () => useAtLeast('desktop');

/** The folders above an item, or down to a folder, each with the name to show and its place. */
export function pathOf({path = [], workspaceId}, t) {
    return path.map(({id, name}, depth) =>
        depth === 0 && !workspaceId ? {id, name: t('myDrive'), place: {}} : {id, name, place: {folder: id}},
    );
}
