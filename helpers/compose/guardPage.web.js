import {reportFailure} from '@/helpers/notices';

/**
 * A page that is closed or reloaded has no time left to save. So the browser asks first, while saving begins.
 * @returns the function that ends it
 */
export function guardPage(autosave) {
    function hold(event) {
        if (!autosave.isDue()) return;
        event.preventDefault();
        reportFailure(autosave.save);
    }
    addEventListener('beforeunload', hold);
    return () => removeEventListener('beforeunload', hold);
}
