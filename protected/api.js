const LINK = `/protected/${location.pathname.split('/').pop()}`;

/** Fails with the server's `{code, …details}`, or with the code `offline`. */
async function request(path, options) {
    const response = await fetch(LINK + path, options).catch(() => null);
    if (response?.ok) return response;
    const answer = await response?.json().catch(() => null);
    throw Object.assign(new Error('The request failed.'), answer?.error ?? {code: 'offline'});
}

const prove = (path, proof) =>
    request(path, {method: 'POST', headers: {'content-type': 'application/json'}, body: JSON.stringify({proof})});

export const fetchLink = async () => (await request('')).json();

export const fetchKey = async (proof) => (await prove('/key', proof)).json();

export const fetchCiphertext = async (proof) => new Uint8Array(await (await prove('/ciphertext', proof)).arrayBuffer());

export function sendAnswer(proof, ciphertext) {
    const body = new FormData();
    body.append('proof', proof);
    body.append('file', new Blob([ciphertext]));
    return request('/answers', {method: 'POST', body});
}
