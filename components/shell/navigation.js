import {router, useNavigationContainerRef, useSegments} from 'expo-router';
import {switchAccount} from '@/helpers/accounts/accounts';

export const TABS = [
    {name: 'mail', icon: 'mail', sf: {default: 'envelope', selected: 'envelope.fill'}},
    {name: 'calendar', icon: 'calendar', sf: 'calendar'},
    {name: 'drive', icon: 'folder', sf: {default: 'folder', selected: 'folder.fill'}},
    {name: 'contacts', icon: 'people', sf: {default: 'person.2', selected: 'person.2.fill'}},
    {name: 'settings', icon: 'settings', sf: {default: 'gearshape', selected: 'gearshape.fill'}},
];

/** Every other route asks for a sign-in first. */
export const OPEN_ROUTES = new Set(['sign-in', 'sign-up', 'reset-password', 'privacy']);

const TAB_OF_ROUTE = {
    message: 'mail',
    compose: 'mail',
    event: 'calendar',
    calendars: 'calendar',
    contact: 'contacts',
    'mailing-list': 'contacts',
    workspaces: 'settings',
    privacy: 'settings',
};

/** The name of the tab that a route belongs to, if any. */
export function tabOf(segments) {
    const first = segments.find((segment) => segment !== '(tabs)');
    return TABS.find(({name}) => name === first)?.name ?? TAB_OF_ROUTE[first];
}

/** Another tab opens where it was left. Otherwise a tab opens at its start, and whatever lies above that closes. */
export function useGoToTab() {
    const [group, current] = useSegments();
    const navigation = useNavigationContainerRef();
    return (name) => {
        if (group === '(tabs)' && name !== current) navigation.navigate(name, undefined, {merge: true});
        else if (router.canDismiss()) router.dismissTo(`/${name}`);
        else router.navigate(`/${name}`);
    };
}

/** For when the account changes: no screen of the one before stays open. */
export function goToInbox() {
    if (router.canDismiss()) router.dismissAll();
    router.replace('/mail');
}

export function showAccount({id}) {
    goToInbox();
    switchAccount(id);
}
