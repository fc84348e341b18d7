import { screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { t } from "i18next";
import { SEED_ACCOUNTS, SEED_PASSWORD } from "@/dev/server/seed/accounts";
import { SEED_ASSISTANT_KEY } from "@/dev/server/seed/assistant-key";
import { restoreAssistantKey } from "@/src/actions/assistant-recovery";
import { renderApp } from "../support/render-app";
import { ROUTE_SETUPS } from "../support/route-setups";
import { signInOnNewDevice } from "../support/test-client";
import { createTestDevice } from "../support/test-device";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer({}, { hasSampleData: true });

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

async function launchSignedIn(route) {
	// Daniel is the admin of the sample team.
	const { email } = route.startsWith("(main)/team") ? SEED_ACCOUNTS.daniel : SEED_ACCOUNTS.alex;
	const device = await signInOnNewDevice(server, email, SEED_PASSWORD);
	await restoreAssistantKey(device.client, SEED_ASSISTANT_KEY.encodedKey);
	await renderApp(device, "/settings");
	await waitUntil(() => expect(device.client.socket.connected).toBe(true));
	return device;
}

async function launchSignedOut() {
	const device = await createTestDevice(server);
	await renderApp(device);
	return device;
}

async function openRoute(route) {
	const device = await (route.startsWith("(main)") ? launchSignedIn(route) : launchSignedOut());
	await screen.findAllByRole("heading");
	const setupName = Object.keys(ROUTE_SETUPS).find((name) => `${route}/`.startsWith(`(main)/${name}/`));
	if (route.includes("[") && !setupName) throw new Error(`ROUTE_SETUPS has no parameters for route="${route}"`);
	router.navigate({ pathname: `/${route}`, params: await ROUTE_SETUPS[setupName]?.(device) });
	await waitUntil(() => {
		expect(device.route).toBe(route);
		expect(device.client?.queryClient.isFetching()).toBeFalsy();
		expect(screen.queryAllByRole("progressbar", { name: t("common.loading") }).length).toBe(0);
	});
}

it.each(ROUTES)("%s renders without an error", async (route) => {
	await openRoute(route);
	expect(screen.queryByText(t("common.errorTitle"))).toBeNull();
	expect([screen.toJSON()].flat().flatMap(listTextOutsideText)).toEqual([]);
});

it("an unknown link says that it does not work", async () => {
	await renderApp(await createTestDevice(server), "/unknown");
	expect(await screen.findByText("This link doesn't work")).toBeOnTheScreen();
});
