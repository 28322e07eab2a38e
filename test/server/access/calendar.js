import {ics, importFile, vevent} from '../../support/calendar.js';

const START = 'DTSTART;VALUE=DATE:20310301';

async function prepare({owner, manager, writer, workspaceId, share}) {
    const {id} = await owner.api.post('/calendars', {name: 'Team', workspaceId});
    await share(id);
    const uid = crypto.randomUUID();
    const invited = [owner, manager, writer].map(({address}) => `ATTENDEE:mailto:${address}`);
    await importFile(owner, {id}, ics(vevent(`UID:${uid}`, START, 'ORGANIZER:mailto:host@outside.example', invited)));
    const [event] = (await owner.api.get(`/events?calendarId=${id}`)).items;
    const links = await owner.api.post(`/calendars/${id}/public`);
    return {id, uid, path: `/calendars/${id}`, eventPath: `/events/${event.id}`, ...links};
}

const holdsEvent =
    (list) =>
    (body, {uid}) =>
        body[list].some((event) => event.uid === uid);

export default {
    prepare,
    routes: {
        'GET /calendars': {
            needs: 'signedIn',
            send: (api) => api.get('/calendars'),
            shows: ({items}, {id}) => items.some((calendar) => calendar.id === id),
        },
        'POST /calendars': {
            needs: 'member',
            prepare: ({workspaceId}) => ({workspaceId}),
            send: (api, {workspaceId}) => api.post('/calendars', {name: 'New', workspaceId}),
        },
        'PATCH /calendars/{id}': {needs: 'manage', send: (api, {path}) => api.patch(path, {color: '#123456'})},
        'DELETE /calendars/{id}': {needs: 'manage', send: (api, {path}) => api.delete(path)},
        'POST /calendars/{id}/import': {
            needs: 'write',
            send: (api, calendar) => importFile({api}, calendar, ics(vevent(START))),
        },
        'GET /calendars/{id}/export': {needs: 'read', send: (api, {path}) => api.get(`${path}/export`)},
        'POST /calendars/{id}/public': {needs: 'manage', send: (api, {path}) => api.post(`${path}/public`)},
        'DELETE /calendars/{id}/public': {needs: 'manage', send: (api, {path}) => api.delete(`${path}/public`)},
        'GET /published/{token}': {needs: 'public', send: (api, {url}) => api.get(url)},
        'GET /published/{token}.ics': {needs: 'public', send: (api, {feedUrl}) => api.get(feedUrl)},
        'GET /events': {
            needs: 'read',
            send: (api, {id}) => api.get(`/events?calendarId=${id}`),
            shows: holdsEvent('items'),
        },
        'GET /agenda': {needs: 'signedIn', send: (api) => api.get('/agenda'), shows: holdsEvent('events')},
        'POST /events': {
            needs: 'write',
            send: (api, {id}) => api.post('/events', {calendarId: id, start: '2031-03-02'}),
        },
        'GET /events/{id}': {needs: 'read', send: (api, {eventPath}) => api.get(eventPath)},
        'PATCH /events/{id}': {needs: 'write', send: (api, {eventPath}) => api.patch(eventPath, {title: 'Changed'})},
        'DELETE /events/{id}': {needs: 'write', send: (api, {eventPath}) => api.delete(eventPath)},
        'POST /events/{id}/answer': {
            needs: 'write',
            send: (api, {eventPath}) => api.post(`${eventPath}/answer`, {status: 'accepted'}),
        },
        'POST /events/{id}/retry': {needs: 'write', send: (api, {eventPath}) => api.post(`${eventPath}/retry`)},
        'GET /reminders': {needs: 'signedIn', prepare: null, send: (api) => api.get('/reminders')},
        'GET /invitations/event': {needs: 'write', send: (api, {uid}) => api.get(`/invitations/event?uid=${uid}`)},
        'POST /invitations': {
            needs: 'signedIn',
            prepare: null,
            send: (api) =>
                api.post('/invitations', {
                    text: ics('METHOD:CANCEL', vevent('UID:u', START)),
                    from: 'host@outside.example',
                }),
        },
    },
};
