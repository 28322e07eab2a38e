/**
 * Whether a key event is the shortcut `keys`, such as `c`, `shift+u` or `mod+enter`; `mod` is Ctrl or ⌘.
 * While the user is `typing`, only shortcuts with `mod` count.
 */
export function matchesKeys(keys, event, {typing} = {}) {
    const parts = keys.toLowerCase().split(/\+(?!$)/);
    const key = parts.at(-1);
    const mod = parts.includes('mod');
    if (event.isComposing || event.key?.toLowerCase() !== key || (typing && !mod)) return false;

    // Whether a sign or a digit takes Shift or AltGr depends on the keyboard's layout.
    const isSign = /^[^a-z]$/.test(key);
    const holdsMod = event.metaKey || (event.ctrlKey && !event.altKey);
    return holdsMod === mod && (isSign || (!event.altKey && event.shiftKey === parts.includes('shift')));
}
