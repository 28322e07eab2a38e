// Whole folders from the computer. Each function gives a list of `{file, folders}`; an empty folder has no file.
import {fileFrom} from '../files/files';

const called = (method) => new Promise(method);

async function readAll(directory) {
    const reader = directory.createReader();
    const entries = [];
    // A browser hands over a hundred at a time.
    for (;;) {
        const some = await called(reader.readEntries.bind(reader));
        if (some.length === 0) return entries;
        entries.push(...some);
    }
}

async function walk(entry, folders) {
    if (entry.isFile) return [{file: fileFrom(await called(entry.file.bind(entry))), folders}];
    const inside = [...folders, entry.name];
    const found = (await Promise.all((await readAll(entry)).map((child) => walk(child, inside)))).flat();
    return found.length > 0 ? found : [{folders: inside}];
}

/** Call it within the drop event, after which the browser takes its items back. */
export async function readDropped({items}) {
    const reading = [...items]
        .filter(({kind}) => kind === 'file')
        .map((item) => {
            const entry = item.webkitGetAsEntry();
            return entry?.isDirectory ? walk(entry, []) : {file: fileFrom(item.getAsFile())};
        });
    return (await Promise.all(reading)).flat();
}

export function chooseFolder() {
    const input = Object.assign(document.createElement('input'), {type: 'file', webkitdirectory: true});
    const describe = (file) => ({file: fileFrom(file), folders: file.webkitRelativePath.split('/').slice(0, -1)});
    return new Promise((resolve) => {
        input.onchange = input.oncancel = () => resolve([...input.files].map(describe));
        input.click();
    });
}
