import * as z from 'zod';
import {calendar, calendarFields, calendarImportReport, newCalendar} from '../../../common/calendar/schemas.js';
import {idParams, pageOf, wholePage} from '../../../common/schemas.js';
import {createCalendar, deleteCalendar, listCalendars, updateCalendar} from '../../calendar/calendars.js';
import {exportCalendar} from '../../calendar/files/export.js';
import {importCalendar} from '../../calendar/files/import.js';
import {setPublished} from '../../calendar/publishing/links.js';
import {routesAbout} from '../describe.js';
import {asDownload} from '../download.js';
import {withUploadedFile} from '../fileUpload.js';

const route = routesAbout('Calendars');
const noFields = z.object({});

export default async function calendarRoutes(app) {
    const {ctx} = app;

    app.get('/calendars', route('List my own and shared calendars', {answer: pageOf(calendar)}), async ({actor}) =>
        wholePage(await listCalendars(ctx, actor)),
    );

    app.post('/calendars', route('Create a calendar', {body: newCalendar, created: calendar}), ({actor, body}) =>
        createCalendar(ctx, actor, body),
    );

    app.patch(
        '/calendars/:id',
        route("Change a calendar's name, colour or zone", {
            params: idParams,
            body: calendarFields.partial(),
            answer: calendar,
        }),
        ({actor, params, body}) => updateCalendar(ctx, actor, params.id, body),
    );

    app.delete('/calendars/:id', route('Delete a calendar with its events', {params: idParams}), ({actor, params}) =>
        deleteCalendar(ctx, actor, params.id),
    );

    app.post(
        '/calendars/:id/import',
        route('Import an .ics file', {params: idParams, upload: noFields, answer: calendarImportReport}),
        (request) =>
            withUploadedFile(request, noFields, ({chunks}) =>
                importCalendar(ctx, request.actor, request.params.id, chunks),
            ),
    );

    app.get(
        '/calendars/:id/export',
        route('Export a calendar as an .ics file', {params: idParams, download: 'text/calendar'}),
        async ({actor, params}, reply) => {
            const {name, content} = await exportCalendar(ctx, actor, params.id);
            return asDownload(reply, {name, mime: 'text/calendar'}).send(content);
        },
    );

    app.post(
        '/calendars/:id/public',
        route('Publish a calendar', {params: idParams, answer: z.object({url: z.string(), feedUrl: z.string()})}),
        async ({actor, params}) => {
            const {publicUrl, feedUrl} = await setPublished(ctx, actor, params.id, true);
            return {url: publicUrl, feedUrl};
        },
    );

    app.delete(
        '/calendars/:id/public',
        route('Revoke the public link', {params: idParams}),
        async ({actor, params}) => {
            await setPublished(ctx, actor, params.id, false);
        },
    );
}
