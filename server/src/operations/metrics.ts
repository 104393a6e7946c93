import { SECOND_MS } from '@tele/contract/common';
import type { FastifyInstance } from 'fastify';
import { sql, type RawBuilder } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerContext } from '../platform/context';

/** Starts measuring `http`, and returns the registry to scrape. Labels hold only route patterns. */
export function startMetrics(http: FastifyInstance, { db, clock }: ServerContext): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  function addGauge(name: string, help: string, readValue: () => number | Promise<number>): void {
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        this.set(await readValue());
      },
    });
  }

  async function readAgeInSeconds(query: RawBuilder<{ min: Date | null }>): Promise<number> {
    const oldest = (await query.execute(db)).rows[0]?.min;
    return oldest ? Math.max(clock.now().getTime() - oldest.getTime(), 0) / SECOND_MS : 0;
  }

  addGauge(
    'tele_oldest_untaken_urgent_request_age_seconds',
    'Age of the oldest open urgent request that no expert has taken, or 0',
    () =>
      readAgeInSeconds(sql`
      select min(created_at) from requests
      where urgency = 'urgent' and assigned_expert_id is null and not is_finished`),
  );
  addGauge('tele_job_delay_seconds', 'How long the most overdue waiting job has been due', () =>
    readAgeInSeconds(sql`select min(run_at) from jobs where lease_id is null`),
  );
  addGauge(
    'tele_open_sockets',
    'WebSockets open on this process',
    () => http.websocketServer.clients.size,
  );

  const durations = new Histogram({
    name: 'tele_http_request_duration_seconds',
    help: 'Time to answer an HTTP request',
    labelNames: ['route', 'status'],
    registers: [registry],
  });
  http.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.config.contractRoute?.name ?? 'other';
    durations.observe({ route, status: reply.statusCode }, reply.elapsedTime / SECOND_MS);
    done();
  });
  return registry;
}
