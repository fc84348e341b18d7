import { once } from "node:events";
import type { AddressInfo } from "node:net";
import express, { type RequestHandler } from "express";
import { Counter, collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { ServerContext } from "../context";

/** Labels hold route patterns, event names and result codes: never ids or anything else that a client chooses. */
export interface Metrics {
	url: string;
	measureRequest: RequestHandler;
	socketEventDuration: Histogram<"event" | "result">;
	slowSocketCount: Counter;
	close(): void;
}

function registerGauges({ io, database, lifecycle, cluster }: ServerContext, registry: Registry): void {
	function registerGauge(name: string, help: string, getValue: () => number | boolean): void {
		const gauge: Gauge = new Gauge({ name, help, registers: [registry], collect: () => gauge.set(Number(getValue())) });
	}

	registerGauge("tern_sockets", "Connected sockets.", () => io.sockets.sockets.size);
	registerGauge(
		"tern_pending_tasks",
		"Socket events and presence updates in progress.",
		() => lifecycle.pendingTaskCount,
	);
	registerGauge("tern_database_connected", "1 while PostgreSQL answers.", () => lifecycle.isDatabaseConnected);
	registerGauge("tern_database_waiting_queries", "Queries waiting for a connection.", () => database.waitingCount);
	if (cluster) registerGauge("tern_redis_connected", "1 while Redis answers.", cluster.isConnected);
}

/** Serves `GET /metrics` on `METRICS_HOST`, apart from the public API. */
export async function startMetricsServer(context: ServerContext, port: number): Promise<Metrics> {
	const host = context.config.METRICS_HOST;
	const registry = new Registry();
	collectDefaultMetrics({ register: registry });
	registerGauges(context, registry);
	const requestDuration = new Histogram({
		name: "tern_http_request_duration_seconds",
		help: "Time from an HTTP request to the end of its response.",
		labelNames: ["method", "route", "status"],
		registers: [registry],
	});

	const server = express()
		.get("/metrics", async (_request, response) => {
			response.type(registry.contentType).send(await registry.metrics());
		})
		.listen(port, host);
	await once(server, "listening");

	return {
		url: `http://${host}:${(server.address() as AddressInfo).port}/metrics`,
		measureRequest(request, response, next) {
			const stopTimer = requestDuration.startTimer({ method: request.method });
			response.once("close", () => stopTimer({ route: request.route?.path ?? "none", status: response.statusCode }));
			next();
		},
		socketEventDuration: new Histogram({
			name: "tern_socket_event_duration_seconds",
			help: "Time from a client event to its ack.",
			labelNames: ["event", "result"],
			registers: [registry],
		}),
		slowSocketCount: new Counter({
			name: "tern_slow_sockets_closed_total",
			help: "Sockets closed because their send buffer was full.",
			registers: [registry],
		}),
		close: () => server.close().closeAllConnections(),
	};
}
