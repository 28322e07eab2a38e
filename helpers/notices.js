import {createStore} from 'zustand/vanilla';
import {SECOND} from '@/common/units';
import {errorText} from './errorText';

/** The one short message that the snackbar shows. */
export const notices = createStore(() => ({notice: null}));

export function showSnackbar(text, {action, duration = (action ? 7 : 4) * SECOND, error} = {}) {
    notices.setState({notice: {text, action, duration, error}});
}

export function dismissNotice(notice) {
    if (notices.getState().notice === notice) notices.setState({notice: null});
}

export function showError(error) {
    if (error?.code !== 'cancelled') showSnackbar(errorText(error), {duration: 7 * SECOND, error});
}

/** For a caller that shows the error in a better place. */
export function withdrawError(error) {
    const {notice} = notices.getState();
    if (notice?.error === error) dismissNotice(notice);
}

/** Runs what the user asked for, and tells them if it fails. */
export async function reportFailure(action) {
    try {
        return await action();
    } catch (error) {
        showError(error);
    }
}
