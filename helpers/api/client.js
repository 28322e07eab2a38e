import {onlineManager} from '@tanstack/react-query';
import axios from 'axios';
import {Refusal} from '@/common/errors';
import {REQUEST_PATIENCE} from '@/common/limits';
import {asRequestPart, createFileWriter, discardFile, fileFromBytes} from '../files/files';
import {refusalOf, unanswered} from './errors';

/**
 * The app's one way to the server. A call returns the answer's body or throws a Refusal. It gives up after
 * `patience` without progress, and keeps the app's "Offline" state true to what it met.
 * @param onRefusal hears of every refusal by the server, with the request's method
 */
export function createApi({serverUrl, token, patience: usualPatience = REQUEST_PATIENCE, onRefusal}) {
    const headers = token ? {authorization: `Bearer ${token}`} : {};
    const http = axios.create({baseURL: serverUrl, headers, validateStatus: null, maxRedirects: 0});

    async function supervise({method, signal, onProgress, patience = usualPatience}, call) {
        if (signal?.aborted) throw unanswered('cancelled');
        const stopper = new AbortController();
        const stop = () => stopper.abort();
        let watchdog = setTimeout(stop, patience);
        signal?.addEventListener('abort', stop);

        function progressed({loaded, total}) {
            if (stopper.signal.aborted) return;
            clearTimeout(watchdog);
            watchdog = setTimeout(stop, patience);
            if (total) onProgress?.(Math.min(1, loaded / total));
        }

        try {
            const answer = await call(stopper.signal, progressed);
            onlineManager.setOnline(true);
            return answer;
        } catch (error) {
            if (stopper.signal.aborted) throw unanswered(signal?.aborted ? 'cancelled' : 'timeout');
            if (error instanceof Refusal) onlineManager.setOnline(error.status > 0);
            if (error.status) onRefusal?.(error, method);
            throw error;
        } finally {
            signal?.removeEventListener('abort', stop);
            clearTimeout(watchdog);
            stop();
        }
    }

    const unreachable = () => Promise.reject(unanswered('offline'));

    const request = (config) =>
        supervise(config, async (signal, progressed) => {
            const watching = {signal, onDownloadProgress: progressed, onUploadProgress: config.data && progressed};
            const {status, data} = await http.request({...config, ...watching}).catch(unreachable);
            if (status >= 400) throw refusalOf(status, data);
            return status === 0 ? unreachable() : data;
        });

    // Bytes go by way of a file, which React Native streams; otherwise it would base64 them in JavaScript.
    async function requestWithBytes({data: bytes, ...config}) {
        const file = fileFromBytes({bytes});
        const body = {data: asRequestPart(file), headers: {'content-type': file.mime, ...config.headers}};
        return request({...config, ...body, transformRequest: []}).finally(() => discardFile(file));
    }

    // Only fetch hands over an answer piece by piece on every platform.
    const receive = (url, {params, ...options}, take) =>
        supervise({...options, method: 'get'}, async (signal, progressed) => {
            const response = await fetch(http.getUri({url, params}), {headers, signal}).catch(unreachable);
            if (!response.ok) throw refusalOf(response.status, await response.json().catch(() => null));
            const progress = {loaded: 0, total: Number(response.headers.get('content-length'))};
            const reader = response.body?.getReader();
            while (reader) {
                const {done, value} = await reader.read().catch(unreachable);
                if (done) return;
                take(value, progress);
                progress.loaded += value.length;
                progressed(progress);
            }
        });

    const withBody = (method) => (url, data, options) => {
        if (data instanceof Uint8Array) return requestWithBytes({...options, method, url, data});
        // axios would call an empty body a form, and the server takes none.
        return request({headers: data == null ? {'content-type': false} : {}, ...options, method, url, data});
    };

    return {
        get: (url, options) => request({...options, method: 'get', url}),
        delete: (url, options) => request({...options, method: 'delete', url}),
        post: withBody('post'),
        put: withBody('put'),
        patch: withBody('patch'),

        /** Multipart: `fields` first, then `file`, or `files` as `[field, file]` pairs. */
        upload(url, {fields = {}, file, files = [['file', file]], method = 'post', ...options}) {
            const data = new FormData();
            for (const [name, value] of Object.entries(fields)) if (value != null) data.append(name, String(value));
            for (const [name, each] of files) data.append(name, asRequestPart(each));
            return request({...options, method, url, data, headers: {'content-type': 'multipart/form-data'}});
        },

        async getBytes(url, options = {}) {
            let bytes = new Uint8Array();
            let length = 0;
            // Each chunk is copied as it comes: joining them all at the end would hold up the screen.
            await receive(url, options, (chunk, {loaded, total}) => {
                length = loaded + chunk.length;
                if (length > bytes.length) {
                    const larger = new Uint8Array(length <= total ? total : 2 * length);
                    larger.set(bytes);
                    bytes = larger;
                }
                bytes.set(chunk, loaded);
            });
            return length === bytes.length ? bytes : bytes.slice(0, length);
        },

        /** @returns a file, which is never held in memory as a whole */
        async download(url, {name, mime, ...options}) {
            const writer = createFileWriter({name, mime});
            try {
                await receive(url, options, writer.write);
                return writer.finish();
            } catch (error) {
                discardFile(writer.finish());
                throw error;
            }
        },
    };
}
