// A place is `{folder}`, `{label}` or `{view: 'trash'}`, and may have the `file` that is open there.
import {router} from 'expo-router';
import {useWindowDimensions} from 'react-native';

const ROOM_FOR_THREE_PANES = 1180;

export const placeHref = (params) => ({pathname: '/drive', params});
export const goTo = (place) => router.push(placeHref(place));

/** Whether a file opens beside its list, and not over it. */
export const useSideBySide = () => useWindowDimensions().width >= ROOM_FOR_THREE_PANES;

/** The folders above an item, or down to a folder, each with the name to show and its place. */
export function pathOf({path = [], workspaceId}, t) {
    return path.map(({id, name}, depth) =>
        depth === 0 && !workspaceId ? {id, name: t('myDrive'), place: {}} : {id, name, place: {folder: id}},
    );
}
