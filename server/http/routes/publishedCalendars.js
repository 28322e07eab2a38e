import * as z from 'zod';
import {publishedFeed, publishedMonth} from '../../calendar/publishing/links.js';
import {missingPage, monthPage} from '../../calendar/publishing/page.js';
import {routesAbout} from '../describe.js';

const route = routesAbout('Calendars');
const params = z.object({token: z.string()});
const querystring = z.object({
    month: z
        .string()
        .regex(/^[1-9]\d{3}-(0[1-9]|1[0-2])$/)
        .optional(),
});

function sendPage(reply, {html, styleSource}) {
    const policy = `default-src 'none'; style-src ${styleSource}; base-uri 'none'; frame-ancestors 'none'`;
    return reply.type('text/html; charset=utf-8').header('content-security-policy', policy).send(html);
}

export default async function publishedCalendarRoutes(app) {
    const {ctx} = app;

    app.get(
        '/published/:token',
        route('Read a published calendar', {params, querystring, download: 'text/html', isPublic: true}),
        async ({params: {token}, query, headers}, reply) => {
            const acceptLanguage = headers['accept-language'];
            try {
                return sendPage(reply, monthPage(await publishedMonth(ctx, token, query.month), acceptLanguage));
            } catch (error) {
                if (error.status !== 404) throw error;
                return sendPage(reply.code(404), missingPage(acceptLanguage));
            }
        },
    );

    app.get(
        '/published/:token.ics',
        route('Subscribe to a published calendar', {params, download: 'text/calendar', isPublic: true}),
        async ({params: {token}}, reply) => {
            const feed = await publishedFeed(ctx, token);
            return reply.type('text/calendar; charset=utf-8').send(feed);
        },
    );
}
