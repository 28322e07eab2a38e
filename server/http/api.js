import path from 'node:path';
import autoload from '@fastify/autoload';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import {jsonSchemaTransform, validatorCompiler} from 'fastify-type-provider-zod';
import * as z from 'zod';
import {signedOut} from '../../common/errors.js';
import {authenticateToken} from '../accounts/sessions.js';

const errorAnswer = z.object({error: z.looseObject({code: z.string(), message: z.string()})});

function describeRoute(input) {
    const {schema = {}, route} = input;
    const response = {...schema.response, default: errorAnswer};
    const security = route.config?.public ? [] : [{bearer: []}];
    const fields = route.config?.upload;
    const upload = fields && {consumes: ['multipart/form-data'], body: fields.extend({file: z.file()})};
    return jsonSchemaTransform({...input, schema: {...schema, ...upload, response, security}});
}

/** The JSON API: every file in routes/. A route needs a bearer token, and gets `request.actor`, unless it is public. */
export async function api(app) {
    app.setValidatorCompiler(validatorCompiler);
    // Response schemas describe the API; the tests hold answers to them, so a request does not pay for it.
    app.setSerializerCompiler(() => JSON.stringify);

    // Scripts name JSON in every request, also in those that have no body.
    const parseJson = app.getDefaultJsonParser('error', 'error');
    app.addContentTypeParser('application/json', {parseAs: 'string'}, (request, text, done) =>
        text ? parseJson(request, text, done) : done(null),
    );

    // Any origin may call: tokens travel in a header that a browser never adds by itself.
    await app.register(cors, {
        origin: '*',
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: '*',
        maxAge: 7200,
    });
    await app.register(multipart);
    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: {title: 'Letterlock API', version: '1'},
            components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
        },
        transform: describeRoute,
    });

    app.decorateRequest('actor', null);
    app.addHook('onRequest', async (request, reply) => {
        reply.header('cache-control', 'no-store');
        if (request.routeOptions.config.public) return;
        const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
        if (!token) throw signedOut();
        request.actor = await authenticateToken(app.ctx, token);
    });

    await app.register(autoload, {dir: path.join(import.meta.dirname, 'routes'), dirNameRoutePrefix: false});
}
