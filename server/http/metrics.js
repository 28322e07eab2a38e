import {once} from 'node:events';
import http from 'node:http';
import {collectDefaultMetrics, Gauge, Histogram, Registry} from 'prom-client';

function createMetrics(ctx) {
    const registers = [new Registry()];
    collectDefaultMetrics({register: registers[0]});

    function gauge(name, help, label, read) {
        async function collect() {
            for (const [key, value] of Object.entries(await read())) this.set({[label]: key}, value);
        }
        new Gauge({name: `letterlock_${name}`, help, labelNames: [label], registers, collect});
    }

    const {pool} = ctx.db;
    gauge('database_connections', 'Connections to PostgreSQL, and statements waiting for one', 'state', () => ({
        busy: pool.totalCount - pool.idleCount,
        idle: pool.idleCount,
        waiting: pool.waitingCount,
    }));
    gauge('queued_messages', 'Messages that have not left, across all processes', 'state', () =>
        ctx.callHooks('countWaitingMail', ctx).then(
            (counts) => Object.assign({}, ...counts),
            () => ({}),
        ),
    );

    const requests = new Histogram({
        name: 'letterlock_http_request_seconds',
        help: 'API and DAV requests',
        labelNames: ['method', 'route', 'status'],
        buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
        registers,
    });
    return {registry: registers[0], requests};
}

/** Times requests by their route's pattern, since URLs hold addresses and tokens. */
export function timeRequests(ctx, app) {
    if (ctx.settings.metricsPort === undefined) return;
    const {requests} = ctx.once(createMetrics);
    app.addHook('onResponse', async ({method, routeOptions}, {statusCode, elapsedTime}) => {
        requests.observe({method, route: routeOptions.url ?? 'none', status: statusCode}, elapsedTime / 1000);
    });
}

/** Serves Prometheus metrics on a port of their own, if METRICS_PORT is set. */
export async function listenMetrics(ctx) {
    const {metricsPort, metricsHost} = ctx.settings;
    if (metricsPort === undefined) return {ports: {}, close() {}};

    const {registry} = ctx.once(createMetrics);
    const server = http.createServer(async (request, response) => {
        if (request.url !== '/metrics') return response.writeHead(404).end();
        response.setHeader('content-type', registry.contentType).end(await registry.metrics());
    });
    await once(server.listen(metricsPort, metricsHost), 'listening');
    return {ports: {metrics: server.address().port}, close: () => server.close().closeAllConnections()};
}
