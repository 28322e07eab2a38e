import * as z from 'zod';
import {routesAbout} from '../describe.js';

const route = (summary, answer) => routesAbout('Service')(summary, {isPublic: true, answer});

const optionalText = z.string().nullable();
const service = z.object({
    domains: z.array(z.string()),
    signUp: z.enum(['open', 'invitation']),
    operator: z.object({name: optionalText, country: optionalText, statement: optionalText, email: optionalText}),
});

export default async function serviceRoutes(app) {
    const {settings} = app.ctx;

    app.get('/health', route('Answers once every listener is up', z.object({ok: z.boolean()})), () => ({ok: true}));

    app.get('/openapi.json', route('This description', z.looseObject({})), () => app.swagger());

    app.get('/service', route('The domains on offer, and who operates the service', service), () => ({
        domains: settings.mailDomains,
        signUp: settings.signUp,
        operator: {
            name: settings.operatorName ?? null,
            country: settings.operatorCountry ?? null,
            statement: settings.operatorStatement ?? null,
            email: settings.operatorEmail ?? null,
        },
    }));
}
