import { screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { t } from "i18next";
import { SkeletonRows } from "@/components/ui/skeleton-rows";
import { SEED_ACCOUNTS, SEED_PASSWORD } from "@/dev/server/seed/accounts";
import { SEED_ASSISTANT_KEY } from "@/dev/server/seed/assistant-key";
import { restoreAssistantKey } from "@/src/actions/assistant-recovery";
import { renderApp } from "../support/render-app";
import { leaveRooms, ROUTE_SETUPS } from "../support/route-setups";
import { signInOnNewDevice } from "../support/test-client";
import { createTestDevice } from "../support/test-device";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer({}, "dev/scripts/serve-test-server-with-samples.mts");

/** Read from app/, so no route can be left out. For example "(main)/chat/[id]/info". */
const ROUTES = getMockContext("./app")
	.keys()
	.map((path) => path.replace(/^\.\/|(\/index)?\.tsx$/g, ""))
	.filter((route) => !/_layout|^\+/.test(route));

/** React Native throws for such text, while a browser and the test renderer draw it. */
function listTextOutsideText(node) {
	if (typeof node === "string") return [node];
	return (node.children ?? [])
		.filter((child) => node.type !== "Text" || typeof child !== "string")
		.flatMap(listTextOutsideText);
}

async function createDevice(username) {
	if (!username) return createTestDevice(server);
	const device = await signInOnNewDevice(server, SEED_ACCOUNTS[username].email, SEED_PASSWORD);
	await restoreAssistantKey(device.client, SEED_ASSISTANT_KEY.encodedKey);
	return device;
}

/** Undefined for a route that needs no account. Daniel is the admin of the sample team. */
function getUsername(route) {
	if (!route.startsWith("(main)")) return undefined;
	return route.startsWith("(main)/team") ? "daniel" : "alex";
}

async function openRoute(device, route, params) {
	router.navigate({ pathname: `/${route}`, params });
	await waitUntil(() =>
		expect({
			route: device.route,
			isFetching: Boolean(device.client?.queryClient.isFetching()),
			placeholderCount: screen.UNSAFE_queryAllByType(SkeletonRows).length,
		}).toEqual({ route, isFetching: false, placeholderCount: 0 }),
	);
}

async function listRouteErrors(device, route) {
	const setupName = Object.keys(ROUTE_SETUPS).find((name) => `${route}/`.startsWith(`(main)/${name}/`));
	if (route.includes("[") && !setupName) return ["has no entry in ROUTE_SETUPS"];
	await openRoute(device, route, await ROUTE_SETUPS[setupName]?.(device));
	if (screen.queryByText(t("common.errorTitle"))) return ["shows an error state"];
	return [screen.toJSON()]
		.flat()
		.flatMap(listTextOutsideText)
		.map((text) => `has "${text}" outside <Text>`);
}

it.each([
	["without an account", undefined],
	["of a user", "alex"],
	["of a team's admin", "daniel"],
])("every route %s renders", async (_description, username) => {
	const device = await createDevice(username);
	await renderApp(device);
	await screen.findAllByRole("heading");
	const homeRoute = device.route;
	const errors = [];
	for (const route of ROUTES.filter((candidate) => getUsername(candidate) === username)) {
		for (const error of await listRouteErrors(device, route)) errors.push(`${route} ${error}`);
		if (router.canDismiss()) router.dismissAll();
		await openRoute(device, homeRoute);
		if (device.client) await leaveRooms(device);
	}
	expect(errors).toEqual([]);
});

it("an unknown link says that it does not work", async () => {
	await renderApp(await createTestDevice(server), "/unknown");
	expect(await screen.findByText("This link doesn't work")).toBeOnTheScreen();
});
