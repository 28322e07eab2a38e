import {randomBytes, randomUUID} from 'node:crypto';
import {notFound} from '../../../common/errors.js';

export function fileRoutes(app, {files}) {
    function ownFile({user, params}) {
        if (files.get(params.id)?.ownerId !== user.id) throw notFound();
        return files.get(params.id);
    }

    async function upload({user, body}, reply) {
        const id = body.id?.value ?? randomUUID();
        const bytes = await body.file.toBuffer();
        const file = {
            id,
            ownerId: user.id,
            name: body.file.filename,
            mime: body.file.mimetype,
            size: bytes.length,
            publicToken: null,
        };
        files.set(id, {...file, bytes});
        return reply.code(201).send(file);
    }

    app.post('/files', upload);
    app.post('/attachments', upload);
    app.get('/files/:id', (request) => ownFile(request).bytes);

    app.post('/files/:id/public', (request) => {
        const file = ownFile(request);
        file.publicToken ??= randomBytes(16).toString('hex');
        return {url: `${app.listeningOrigin}/public/files/${file.publicToken}`, publicToken: file.publicToken};
    });

    app.delete('/files/:id/public', (request, reply) => {
        ownFile(request).publicToken = null;
        return reply.code(204).send();
    });

    app.get('/public/files/:token', {config: {public: true}}, ({params}) => {
        const file = [...files.values()].find(({publicToken}) => publicToken === params.token);
        if (!file) throw notFound();
        return file.bytes;
    });
}
