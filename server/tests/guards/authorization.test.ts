import { uniq, without } from "es-toolkit";
import { expect, it } from "vitest";
import { createHttpApp } from "../../src/http-app";
import { createConnectedUser } from "../support/chats";
import { setUpServer } from "../support/test-server";
import { ENDPOINTS } from "./endpoints";
import { callEndpoint, prepareEndpoint } from "./support";

const server = await setUpServer();

function listRouteNames(router) {
	return router.stack.flatMap(({ route, handle }) => {
		if (route) return route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`);
		return handle.stack ? listRouteNames(handle) : [];
	});
}

async function listSocketEventNames() {
	const { socket } = await createConnectedUser(server);
	return without(server.context.io.sockets.sockets.get(socket.id).eventNames(), "disconnect", "error");
}

it("the endpoint table has a row for every route and socket event", async () => {
	const names = [...listRouteNames(createHttpApp(server.context, []).router), ...(await listSocketEventNames())];
	expect(Object.keys(ENDPOINTS).sort()).toEqual(uniq(names).sort());
});

it.each(Object.entries(ENDPOINTS))("%s gives each actor their access", async (name, endpoint) => {
	const { actors, request } = await prepareEndpoint(server, endpoint);
	const isList = Object.values(endpoint.access).includes("listed");
	const access = {};
	for (const actorName of Object.keys(endpoint.access)) {
		const { text, failure } = await callEndpoint(server, actors[actorName], name, request);
		const listResult = text.includes(request.parameters.id) ? "listed" : "omitted";
		access[actorName] = failure ?? (isList ? listResult : "allowed");
	}
	expect(access).toEqual(endpoint.access);
});
