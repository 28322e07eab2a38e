/**
 * A client of the HTTP API. `get`, `post`, `put`, `patch` and `delete` return the body, and throw an error with
 * `status` and `code` on a refusal; `request` returns `{status, headers, body}` whatever happened.
 * A body that is not JSON comes back as a Buffer.
 */
export function createClient(baseUrl, token) {
    async function request(method, path, data, extraHeaders) {
        const isJson = data !== undefined && !(data instanceof FormData || data instanceof Uint8Array);
        const response = await fetch(new URL(path, baseUrl), {
            method,
            redirect: 'manual',
            body: isJson ? JSON.stringify(data) : data,
            headers: {
                ...(token && {authorization: `Bearer ${token}`}),
                ...(isJson && {'content-type': 'application/json'}),
                ...extraHeaders,
            },
        });
        const {status, headers} = response;
        const bytes = Buffer.from(await response.arrayBuffer());
        const answersJson = bytes.length > 0 && headers.get('content-type')?.startsWith('application/json');
        return {status, headers, body: answersJson ? JSON.parse(bytes) : bytes};
    }

    const expectSuccess = (method) => async (path, data, headers) => {
        const {status, body} = await request(method, path, data, headers);
        if (status < 400) return body;
        const error = new Error(`${method} ${path} answered ${status}: ${body.error?.message}`);
        throw Object.assign(error, {status, code: body.error?.code, details: body.error});
    };

    const client = {request};
    for (const method of ['get', 'post', 'put', 'patch', 'delete'])
        client[method] = expectSuccess(method.toUpperCase());

    client.upload = (path, {name, bytes, mime}, fields = {}) => {
        const form = new FormData();
        for (const [field, value] of Object.entries(fields)) form.append(field, value);
        form.append('file', new Blob([bytes], {type: mime}), name);
        return client.post(path, form);
    };
    return client;
}
