import { configure, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot, useSegments } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { useEffect } from "react";
import { SessionProvider } from "@/components/session-provider";
import { ServicesContext } from "@/contexts/services-context";
import { useSession } from "@/contexts/session-context";
import { registerCleanup } from "./cleanup";

configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
	// Socket events update the screen at times that no `act` call can cover.
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

function AppTracker({ device }) {
	const { client } = useSession();
	const route = useSegments().join("/");
	useEffect(() => {
		Object.assign(device, { client, route });
	}, [device, client, route]);
	return null;
}

/** Launches the whole app on `device` at `location`. `device.client` and `device.route` follow the app. */
export async function renderApp(device, location = "/") {
	await device.client?.stores.persister.saveAllStores();
	await device.client?.stop();
	const { unmount } = render(
		<ServicesContext value={device.services}>
			<SessionProvider>
				<AppTracker device={device} />
				<ExpoRoot context={getMockContext("./app")} location={location} />
			</SessionProvider>
		</ServicesContext>,
	);
	registerCleanup(() => device.client?.stop());
	registerCleanup(unmount);
}

export async function pressButton(name, role = "button") {
	fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label, text) {
	fireEvent.changeText(await screen.findByLabelText(label), text);
}
