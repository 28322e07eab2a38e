import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import DriveScreen from '@/components/drive/DriveScreen';
import {FILE_BYTES} from '@/helpers/drive/queries';
import {refusal, renderScreen} from './support/render';

const press = async (name) => void fireEvent.press((await screen.findAllByRole('button', {name})).at(-1));
const page = (items) => ({items, nextCursor: null, syncToken: 'a token'});

const item = (fields) => ({
    labelIds: [],
    workspaceId: null,
    keyFolderId: null,
    updatedAt: '2026-03-02T10:00:00Z',
    right: 'manage',
    movable: true,
    ...fields,
});
const ROOT = item({id: 'own', kind: 'folder', name: 'Drive', folderId: null, path: [{id: 'own', name: 'Drive'}]});
const NOTES = item({
    id: 'notes',
    kind: 'file',
    name: 'Notes.txt',
    folderId: 'own',
    mime: 'text/plain',
    size: 8,
    versionId: 'v1',
});
const ROUTES = {'GET /files/root/details': ROOT, 'GET /drive/folders': page([ROOT]), 'GET /files': page([NOTES])};

test('a row shares its file, and a name that is taken stays in its dialog', async () => {
    const routes = {...ROUTES, 'POST /drive/folders': refusal(409, 'file_name_taken')};
    await renderScreen(<DriveScreen />, {routes});
    await screen.findByRole('button', {name: 'Share Notes.txt'});

    await press('Upload or create');
    expect(screen.queryByText('Upload a folder')).toBeNull();
    await press('New folder');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Notes.txt');
    await press('Create');
    await screen.findByText('This folder already has something with this name.');
    expect(screen.getByDisplayValue('Notes.txt')).toBeTruthy();
});

test('read rights hide every action that writes', async () => {
    const shared = {workspaceId: 'team', right: 'read', movable: false};
    const routes = {
        ...ROUTES,
        'GET /files/plans/details': {...ROOT, ...shared, id: 'plans', name: 'Plans'},
        'GET /files': page([{...NOTES, ...shared}]),
    };
    await renderScreen(<DriveScreen />, {routes, params: {folder: 'plans'}});
    await screen.findByText('Read only');
    expect(screen.queryByRole('button', {name: 'Upload or create'})).toBeNull();
    await press('Actions for Notes.txt');
    await screen.findByRole('button', {name: 'Download'});
    expect(screen.queryAllByRole('button', {name: /Delete|Rename|Move|Labels|Public link/})).toEqual([]);
});

test('a file shows its text, and gets a public link', async () => {
    let link = {};
    const routes = {
        'GET /files/notes/details': () => ({...NOTES, ...link}),
        'POST /files/notes/public': () => (link = {publicToken: 'token', publicUrl: 'https://letterlock.test/token'}),
    };
    const prepare = ({queryClient}) =>
        queryClient.setQueryData([FILE_BYTES, 'notes', 'v1'], new TextEncoder().encode('Buy figs'));
    await renderScreen(<DriveScreen />, {routes, prepare, params: {file: 'notes'}});
    await screen.findByText('Buy figs');
    fireEvent.press(screen.getByRole('switch', {name: 'Public link'}));
    expect(await screen.findByText('https://letterlock.test/token')).toBeTruthy();
});

test('the trash asks before it deletes for good', async () => {
    const routes = {
        'GET /drive/trash': page([{...NOTES, expiresAt: '2026-04-01T10:00:00Z'}]),
        'DELETE /drive/trash/notes': null,
    };
    const {requests} = await renderScreen(<DriveScreen />, {routes, params: {view: 'trash'}});
    const deletions = () => requests.filter(({route}) => route.startsWith('DELETE'));
    await press('Delete Notes.txt permanently');
    expect(deletions()).toHaveLength(0);
    await press('Delete permanently');
    await waitFor(() => expect(deletions()).toHaveLength(1));
});
