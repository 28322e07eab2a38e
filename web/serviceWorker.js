/* global RELEASE */
// Lets the web client start with no network. It holds the client's own files, and never sees the API's answers.
// build.js defines RELEASE as {id, page, files}.
const CACHE_PREFIX = 'letterlock-client-';
const CACHE = CACHE_PREFIX + RELEASE.id;
const PAGE_PATIENCE = 1500;

async function dropOlderReleases() {
    // A still newer release may be filling its own cache. It clears up when its turn comes.
    const names = self.registration.installing ? [] : await caches.keys();
    const older = names.filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE);
    await Promise.all(older.map((name) => caches.delete(name)));
    await self.clients.claim();
}

// This worker serves until its last tab closes, and a newer release may have written to the storage by then.
async function newestStoredPage() {
    for (const cacheName of (await caches.keys()).reverse()) {
        const page = await caches.match(RELEASE.page, {cacheName, ignoreVary: true});
        if (page) return page;
    }
}

// The server's page comes first, so that a new release reaches users at their next load.
async function loadPage(request) {
    const fromServer = fetch(request);
    const timeUp = new Promise((resolve) => setTimeout(resolve, PAGE_PATIENCE));
    const answer = await Promise.race([fromServer.catch(() => {}), timeUp]);
    if (answer?.status < 500) return answer;
    return (await newestStoredPage()) ?? fromServer;
}

const loadFile = async (request) => (await caches.match(request, {ignoreVary: true})) ?? fetch(request);

self.addEventListener('install', (event) => {
    event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll([RELEASE.page, ...RELEASE.files])));
});

self.addEventListener('activate', (event) => event.waitUntil(dropOlderReleases()));

async function openNotified(data) {
    const [tab] = await self.clients.matchAll({type: 'window'});
    if (!tab) return self.clients.openWindow(`.${data.href}`);
    tab.postMessage({tapped: data});
    return tab.focus();
}

// On Android a browser shows notifications only through a service worker.
self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(openNotified(event.notification.data));
});

self.addEventListener('fetch', (event) => {
    const {request} = event;
    if (request.method !== 'GET' || !request.url.startsWith(self.registration.scope)) return;
    event.respondWith(request.mode === 'navigate' ? loadPage(request) : loadFile(request));
});
