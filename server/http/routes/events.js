import * as z from 'zod';
import {
    agenda,
    comingReminder,
    event,
    eventAnswer,
    eventChanges,
    eventRange,
    eventRemoval,
    eventWithDelivery,
    newEvent,
    occurrenceChoice,
    receivedInvitation,
} from '../../../common/calendar/schemas.js';
import {MAX_EVENT_BYTES} from '../../../common/limits.js';
import {idParams, pageOf, wholePage} from '../../../common/schemas.js';
import {
    answerEvent,
    createEvent,
    deleteEvent,
    getEvent,
    getEventByUid,
    retryEventMail,
    updateEvent,
} from '../../calendar/events.js';
import {listAgenda, listOccurrences} from '../../calendar/lists.js';
import {actOnMessage} from '../../calendar/meetings/incoming.js';
import {listComingReminders} from '../../calendar/reminders/recipients.js';
import {routesAbout} from '../describe.js';

const route = routesAbout('Events');

export default async function eventRoutes(app) {
    const {ctx} = app;
    const answerWith =
        (list) =>
        async ({actor, query}, reply) => {
            const json = await list(ctx, actor, query);
            return reply.type('application/json; charset=utf-8').send(json);
        };

    app.get(
        '/events',
        route('List the occurrences in a range', {querystring: eventRange, answer: pageOf(event)}),
        answerWith(listOccurrences),
    );

    app.get(
        '/agenda',
        route('List the same occurrences, giving each event once', {querystring: eventRange, answer: agenda}),
        answerWith(listAgenda),
    );

    app.post(
        '/events',
        route('Create an event and invite its attendees', {body: newEvent, created: eventWithDelivery}),
        ({actor, body}) => createEvent(ctx, actor, body),
    );

    app.get(
        '/events/:id',
        route('Read an event or one occurrence', {
            params: idParams,
            querystring: occurrenceChoice,
            answer: eventWithDelivery,
        }),
        ({actor, params, query}) => getEvent(ctx, actor, params.id, query),
    );

    app.patch(
        '/events/:id',
        route('Change this, following or all occurrences', {
            params: idParams,
            body: eventChanges,
            answer: eventWithDelivery,
        }),
        ({actor, params, body}) => updateEvent(ctx, actor, params.id, body),
    );

    app.delete(
        '/events/:id',
        route('Delete this, following or all occurrences', {params: idParams, querystring: eventRemoval}),
        ({actor, params, query}) => deleteEvent(ctx, actor, params.id, query),
    );

    app.post(
        '/events/:id/answer',
        route('Answer an invitation that is in my calendar', {
            params: idParams,
            body: eventAnswer,
            answer: eventWithDelivery,
        }),
        ({actor, params, body}) => answerEvent(ctx, actor, params.id, body),
    );

    app.post(
        '/events/:id/retry',
        route("Send an event's undelivered mail again", {params: idParams}),
        ({actor, params}) => retryEventMail(ctx, actor, params.id),
    );

    app.get(
        '/reminders',
        route('List my next reminders, for a device to announce', {answer: pageOf(comingReminder)}),
        async ({actor}) => wholePage(await listComingReminders(ctx, actor)),
    );

    app.get(
        '/invitations/event',
        route('Find my copy of the event that a message is about', {
            querystring: occurrenceChoice.extend({uid: z.string()}),
            answer: eventWithDelivery,
        }),
        ({actor, query}) => getEventByUid(ctx, actor, query),
    );

    app.post(
        '/invitations',
        route('Answer the invitation in a message, or apply its news', {
            body: receivedInvitation,
            bodyLimit: 2 * MAX_EVENT_BYTES,
        }),
        ({actor, body}) => actOnMessage(ctx, actor, body),
    );
}
