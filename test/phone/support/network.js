import axios from 'axios';

const USUAL_ROUTES = {
    'GET /labels': {items: [], nextCursor: null},
    'GET /workspaces': {items: [], nextCursor: null},
    'GET /service': {domains: ['letterlock.test', 'sealed.test'], signUp: 'open', operator: {}},
};

let routes = {};
let requests = [];

/** Makes an answer a refusal. */
export const refusal = (status, code, details) => ({refusedWith: status, error: {code, message: code, ...details}});

/**
 * Answers the app's requests from `{'GET /mailboxes': answer | (request) => answer}`, and any other with a 404.
 * @returns the list that collects them, each as `{route, params, body}`
 */
export function answerWith(answers) {
    routes = {...USUAL_ROUTES, ...answers};
    requests = [];
    return requests;
}

axios.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url.split('?')[0]}`;
    const request = {
        route,
        params: config.params,
        body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);
    const found = route in routes ? routes[route] : refusal(404, 'not_found');
    const data = typeof found === 'function' ? await found(request) : found;
    return {config, data, status: data?.refusedWith ?? 200, headers: {}};
};
