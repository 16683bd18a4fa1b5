import http from 'node:http';
import { Gauge, Histogram, Registry, collectDefaultMetrics } from 'prom-client';
import { listenOnPort } from '../platform/startup.js';

/** The default of 10 ms would wake an idle process 100 times a second. */
const EVENT_LOOP_SAMPLE_INTERVAL_MS = 500;

function addGauges(registry, { io, liveSessions }) {
  const addGauge = (name, help, getValue) =>
    new Gauge({
      name,
      help,
      registers: [registry],
      collect() {
        this.set(getValue());
      },
    });
  addGauge('rotunda_sockets', 'Connected sockets.', () => io.sockets.sockets.size);
  addGauge(
    'rotunda_live_sessions',
    'Sessions in the memory of this node.',
    () => liveSessions.size,
  );
  addGauge('rotunda_participants', 'Connected participants.', () =>
    liveSessions.values().reduce((count, { participants }) => count + participants.size, 0),
  );
}

function addRequestHistogram(registry, httpServer) {
  const histogram = new Histogram({
    name: 'rotunda_http_request_duration_seconds',
    help: 'Duration of REST requests.',
    labelNames: ['operation', 'status'],
    registers: [registry],
  });
  httpServer.prependListener('request', (request, response) => {
    const stopTimer = histogram.startTimer();
    response.once('finish', () => {
      stopTimer({
        operation: request.openapi?.schema.operationId ?? 'unknown',
        status: response.statusCode,
      });
    });
  });
}

/** Serves Prometheus metrics on their own port, which has no authentication. */
export function registerMetrics(context) {
  const { config, hooks } = context;
  if (!config.metricsPort) return;

  const registry = new Registry();
  collectDefaultMetrics({
    register: registry,
    eventLoopMonitoringPrecision: EVENT_LOOP_SAMPLE_INTERVAL_MS,
  });
  addGauges(registry, context);
  addRequestHistogram(registry, context.httpServer);

  const metricsServer = http.createServer(async (_request, response) => {
    response.setHeader('Content-Type', registry.contentType).end(await registry.metrics());
  });
  const address = { host: config.metricsHost, port: config.metricsPort };
  hooks.add('serverStarting', () =>
    listenOnPort(metricsServer, address, 'METRICS_HOST and METRICS_PORT'),
  );
  hooks.add('serverStopping', () => metricsServer.close());
}
