import { createProductionAdapters } from "@tern/server/adapters";
import { parseConfig } from "@tern/server/config";
import { type RunningServer, type ServerOptions, startServer } from "@tern/server/start-server";
import cors from "cors";
import { type AdjustableClock, createAdjustableClock } from "./adjustable-clock";
import { deliverPushes } from "./deliver-pushes";
import { type Fakes, startFakes } from "./fakes/start-fakes";
import { loadSubscriptions } from "./fakes/stores/fake-stores";
import { createStorefrontRoutes } from "./fakes/stores/storefront-routes";

export interface DevServer extends RunningServer {
	fakes: Fakes;
	clock: AdjustableClock;
}

/** The real server and production adapters, pointed at fakes. A variable in `environment` replaces the fake's. */
export async function startDevServer(environment: NodeJS.ProcessEnv, options: ServerOptions = {}): Promise<DevServer> {
	const clock = createAdjustableClock();
	const fakes = await startFakes(clock);
	const activeFakes = Object.values(fakes).filter(
		({ overrideVariable }) => !overrideVariable || environment[overrideVariable] === undefined,
	);
	const config = parseConfig({
		SERVER_SECRET: "development-only-secret-development-only",
		SHUTDOWN_TIMEOUT_MS: "200",
		...Object.assign({}, ...activeFakes.map((fake) => fake.environment)),
		...environment,
	});
	// Only the browser preview needs CORS.
	const middleware = [
		cors({ exposedHeaders: "*", maxAge: 600 }),
		fakes.googleCalendar.consentPage,
		fakes.outlookCalendar.consentPage,
		createStorefrontRoutes(fakes.stores),
		...(options.middleware ?? []),
	];
	const server = await startServer(config, createProductionAdapters(config), { ...options, clock, middleware });
	deliverPushes(server.context.io, fakes.push);
	await loadSubscriptions(fakes.stores, server.context.database);

	return {
		...server,
		fakes,
		clock,
		async stop() {
			await server.stop();
			for (const fake of Object.values(fakes)) await fake.stop();
		},
	};
}
