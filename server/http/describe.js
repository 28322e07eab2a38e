import * as z from 'zod';

/**
 * Returns the function that writes the options of routes listed under `tag` in the OpenAPI description.
 * Besides `params`, `querystring` and `body`, a route names its `answer` (200) or what it has `created` (201);
 * with neither it answers 204. `download` is the media type of an answer that is not JSON, and `upload` lists the
 * fields that come before the `file` of a multipart request. Other options go to Fastify.
 */
export function routesAbout(tag) {
    return (summary, {params, querystring, body, answer, created, download, upload, isPublic, ...options} = {}) => {
        const status = created ? 201 : answer || download ? 200 : 204;
        const file = download && {description: 'A file', content: {[download]: {schema: z.file()}}};
        const success = created ?? answer ?? file ?? z.null();
        const parts = Object.entries({params, querystring, body}).filter(([, schema]) => schema);
        return {
            ...options,
            config: {public: isPublic, upload},
            schema: {tags: [tag], summary, ...Object.fromEntries(parts), response: {[status]: success}},
            async preHandler(request, reply) {
                reply.code(status);
            },
        };
    };
}
