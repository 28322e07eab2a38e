// Tries every HTTP route as every kind of caller. The other files in this folder are the table.
import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {after, before, test} from 'node:test';
import * as z from 'zod';
import {startTestServer} from '../../support/server.js';
import {createTeam} from '../../support/workspaces.js';

// Each caller may do what it is paired with here, and all that those before it may.
const CALLERS = Object.entries({
    nobody: 'public',
    stranger: 'signedIn',
    removed: 'signedIn',
    ungranted: 'member',
    reader: 'read',
    writer: 'write',
    manager: 'manage',
    owner: 'owner',
});
const rankOf = (needs) => CALLERS.findIndex(([, may]) => may === needs);

const areas = await Promise.all(
    readdirSync(import.meta.dirname)
        .filter((file) => !file.endsWith('.test.js'))
        .map(async (file) => (await import(`./${file}`)).default),
);

let server, team, operations;
const people = {};

before(async () => {
    server = await startTestServer();
    for (const [name] of CALLERS) people[name] = name === 'nobody' ? {api: server.api} : await server.signUp(name);

    const {paths} = await server.api.get('/openapi.json');
    operations = new Map(
        Object.entries(paths).flatMap(([path, methods]) =>
            Object.entries(methods).map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation]),
        ),
    );
});
after(() => server.stop());

async function share(resourceId) {
    const {owner, removed, reader, writer, manager} = people;
    await owner.api.post(`/workspaces/${team.id}/members`, {address: removed.address});
    await removed.api.post(`/workspaces/${team.id}/accept`);
    await team.grant(removed, resourceId, 'manage');
    await team.remove(removed);
    await team.grant(reader, resourceId, 'read');
    await team.grant(writer, resourceId, 'write');
    await team.grant(manager, resourceId, 'manage');
}

function checkAgainstDescription(route, body) {
    const {responses} = operations.get(route);
    const schema = (responses[200] ?? responses[201])?.content?.['application/json']?.schema;
    if (schema) z.fromJSONSchema(schema).parse(body);
}

test('the table names every route, and no other', () => {
    const listed = areas.flatMap(({routes}) => Object.keys(routes));
    assert.deepEqual(listed.sort(), [...operations.keys()].sort());
});

for (const area of areas) {
    let areaTeam;
    for (const [route, {needs, send, shows, prepare = area.prepare}] of Object.entries(area.routes)) {
        test(`${route} needs: ${needs}`, async () => {
            assert.notEqual(rankOf(needs), -1);
            team = areaTeam ??= await createTeam(people.owner, [
                people.ungranted,
                people.reader,
                people.writer,
                people.manager,
            ]);
            const prepareFixture = () => prepare?.({server, ...people, workspaceId: team.id, share});
            let fixture = await prepareFixture();

            for (const [name, may] of CALLERS) {
                const attempt = async () => send(people[name].api, fixture, people[name]);
                if (rankOf(may) < rankOf(needs)) {
                    const expected = name === 'nobody' ? [401] : [403, 404];
                    await assert.rejects(attempt, ({status}) => expected.includes(status), `${name} is refused`);
                    continue;
                }
                const body = await attempt();
                checkAgainstDescription(route, body);
                if (shows) assert.equal(await shows(body, fixture), rankOf(may) >= rankOf('read'), `shown to ${name}`);
                if (!route.startsWith('GET') && name !== 'owner') fixture = await prepareFixture();
            }
        });
    }
}
