import assert from 'node:assert/strict';
import {test} from 'node:test';
import {importFile, listEvents, unfolded} from '../../support/calendar.js';
import {expectedSamples, needsSamples, readSample} from '../../support/samples.js';
import {startServerProcess} from '../../support/serverProcess.js';
import {createSurroundings} from '../../support/surroundings.js';

const eventsIn = (file) =>
    unfolded(file)
        .join('\n')
        .match(/^BEGIN:VEVENT$.*?^END:VEVENT$/gms);
const linesOf = (events) => new Set(events.flatMap((event) => event.split('\n')));

for (const TZ of ['UTC', 'America/Los_Angeles', 'Pacific/Chatham']) {
    test(`real calendar files on a server in ${TZ}`, needsSamples, async (t) => {
        const surroundings = await createSurroundings();
        const server = await startServerProcess(surroundings, {TZ});
        t.after(() => server.stop().then(surroundings.remove));
        const ada = await server.signUp('ada');

        for (const [name, {uids, window = [], occurrences = []}] of expectedSamples('calendar')) {
            await t.test(name, async () => {
                const calendar = await ada.api.post('/calendars', {name});
                const file = readSample('calendar', name);
                assert.deepEqual((await importFile(ada, calendar, file)).skipped, []);
                const again = await importFile(ada, calendar, file);
                assert.equal(again.added + again.updated, 0);

                const [from = '1900-01-01', to = '2100-01-01'] = window;
                const listed = await listEvents(ada, {calendarId: calendar.id, from, to});
                assert.deepEqual(
                    listed.map(({start, title}) => `${start} ${title}`).sort(),
                    occurrences.map(({start, summary}) => `${start} ${summary}`).sort(),
                );

                const exported = linesOf(eventsIn(await ada.api.get(`/calendars/${calendar.id}/export`)));
                assert.deepEqual(
                    [...linesOf(eventsIn(file))].filter((line) => !exported.has(line)),
                    [],
                );
                assert.equal(again.duplicates - (String(file).match(/^BEGIN:VTODO/gm)?.length ?? 0), uids);
            });
        }
    });
}
