import {createStore} from 'zustand/vanilla';

/** Whether one of the system's own sheets is on the screen, such as the one to share or pick a file. */
export const systemSheet = createStore(() => ({isOpen: false}));

export async function inSystemSheet(show) {
    systemSheet.setState({isOpen: true});
    try {
        return await show();
    } finally {
        systemSheet.setState({isOpen: false});
    }
}
