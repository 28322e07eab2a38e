import {KB, MB, MINUTE} from '@/common/units';
import {errorText, locale, t} from './texts';

export function translate(root) {
    for (const element of root.querySelectorAll('[data-text]')) element.textContent = t(element.dataset.text);
}

/** Adds a template of index.html to `parent`, and returns its elements by their `data-part`, with `texts` filled in. */
export function add(template, parent, texts = {}) {
    const content = document.getElementById(template).content.cloneNode(true);
    const parts = Object.fromEntries(
        [...content.querySelectorAll('[data-part]')].map((part) => [part.dataset.part, part]),
    );
    translate(content);
    for (const [name, text] of Object.entries(texts)) parts[name].textContent = text;
    parent.append(content);
    return parts;
}

/** As `add`, in place of all that the page shows. */
export function show(template, texts) {
    const main = document.querySelector('main');
    main.replaceChildren();
    return add(template, main, texts);
}

/** Runs `work` for each submit, with the button busy meanwhile. What it throws is shown in the form. */
export function onSubmit({form, submit, problem}, busyText, work) {
    form.addEventListener('submit', async (event) => {
        event.preventDefault();
        if (submit.ariaBusy) return;
        const restingText = submit.textContent;
        Object.assign(submit, {ariaBusy: 'true', disabled: true, textContent: busyText});
        problem.textContent = '';
        await work().catch((error) => (problem.textContent = errorText(error)));
        Object.assign(submit, {ariaBusy: null, disabled: false, textContent: restingText});
    });
}

function sizeText(bytes) {
    const [size, unit] = bytes < MB ? [Math.ceil(bytes / KB), 'kilobyte'] : [bytes / MB, 'megabyte'];
    return size.toLocaleString(locale, {style: 'unit', unit, maximumFractionDigits: 1});
}

/** One button for each file, named by `action`. */
export function listFiles(list, files, action, onPress) {
    list.replaceChildren();
    for (const file of files) {
        add('file', list, {name: file.name, note: `${sizeText(file.size)} · ${action}`}).button.onclick = () =>
            onPress(file);
    }
}

/** The type is always the plainest, so that no file can open as a page of ours. */
export function download({name, bytes}) {
    const href = URL.createObjectURL(new Blob([bytes], {type: 'application/octet-stream'}));
    Object.assign(document.createElement('a'), {href, download: name}).click();
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
