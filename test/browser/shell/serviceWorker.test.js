import assert from 'node:assert/strict';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import {test} from 'node:test';
import {readyForOffline} from '../../support/app.js';
import {launchBrowser, newDevice} from '../../support/browser.js';
import {eventually} from '../../support/eventually.js';

const worker = await readFile(new URL('../../../web/serviceWorker.js', import.meta.url), 'utf8');

const filesOf = (id) => ({
    '/app/': `<title>${id}</title><script>navigator.serviceWorker.register('worker.js')</script>`,
    '/app/worker.js': `const RELEASE = ${JSON.stringify({id, page: './', files: [`${id}.js`]})};\n${worker}`,
    [`/app/${id}.js`]: `// ${id}`,
});

test('a new release reaches the next load, offline too, while an open tab keeps its own files', async (t) => {
    let files = filesOf('old');
    const server = createServer(({url}, response) => {
        const type = url.endsWith('.js') ? 'text/javascript' : 'text/html';
        if (files) response.writeHead(url in files ? 200 : 404, {'content-type': type}).end(files[url]);
        else response.destroy();
    }).listen(0, '127.0.0.1');
    const [browser] = await Promise.all([launchBrowser(), once(server, 'listening')]);
    t.after(() => browser.close().then(() => server.close()));

    const oldTab = await newDevice(browser, {url: `http://127.0.0.1:${server.address().port}`});
    await oldTab.goto('/app/');
    await readyForOffline(oldTab);

    files = filesOf('new');
    const newTab = await oldTab.context().newPage();
    await newTab.goto('/app/');
    assert.equal(await newTab.title(), 'new');
    await newTab.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await eventually(() => newTab.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)));

    files = null;
    assert.equal(await oldTab.evaluate(async () => (await fetch('old.js')).text()), '// old');
    await newTab.reload();
    assert.equal(await newTab.title(), 'new');

    files = {'/elsewhere': ''};
    await Promise.all([oldTab.close(), newTab.goto('/elsewhere')]);
    await eventually(async () =>
        assert.deepEqual(await newTab.evaluate(() => caches.keys()), ['letterlock-client-new']),
    );
});
