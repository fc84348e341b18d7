import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { t } from "i18next";
import { AccessibilityInfo } from "react-native";
import { fillField, pressButton, renderApp } from "../support/render-app";
import { createSignedInDevice, PASSWORD } from "../support/test-client";
import { createTestDevice } from "../support/test-device";
import { setUpServer } from "../support/test-server";

const server = setUpServer();

async function signUpByEmail(device, username) {
	await renderApp(device);
	await pressButton("Create account");
	await fillField("Email", `${username}@example.com`);
	await fillField("Password", PASSWORD);
	await pressButton("Continue");
	await fillField("Name", "Sam Field");
	await fillField("Username", username);
	await pressButton("Continue");
}

describe("accounts", () => {
	it("lands a new user on empty Chats with only Juno", async () => {
		await signUpByEmail(await createTestDevice(server), "sam");
		await pressButton("Not now");
		expect(await screen.findByText("No chats yet")).toBeOnTheScreen();
		expect(screen.getByText("Juno")).toBeOnTheScreen();
	});

	it("offers username search when contacts are denied", async () => {
		await signUpByEmail(await createTestDevice(server, { grantsPermissions: false }), "lena");
		await pressButton("Allow contacts");
		await pressButton("Find contacts");
		expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
		await fillField("Search by username", "@May");
		expect(await screen.findByText("Maya Okafor")).toBeOnTheScreen();
	});

	it("keeps the form when the server is unreachable", async () => {
		const device = await createTestDevice(server);
		device.setOnline(false);
		await renderApp(device, "/sign-in");
		await fillField("Email", "alex@tern.test");
		await fillField("Password", PASSWORD);
		await pressButton("Sign in");
		expect(await screen.findByText("Can't reach Tern. Check your connection and try again.")).toBeOnTheScreen();
		expect(screen.getByLabelText("Password")).toHaveDisplayValue(PASSWORD);
	});

	it("announces a refused sign-in", async () => {
		const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
		await renderApp(await createTestDevice(server), "/sign-in");
		await fillField("Email", "alex@tern.test");
		await fillField("Password", "wrong-password");
		await pressButton("Sign in");
		await waitFor(() => expect(announce).toHaveBeenCalledWith(t("errors.invalid_credentials")));
	});

	it("returns from the code screen to the phone number field", async () => {
		await renderApp(await createTestDevice(server), "/sign-up");
		await pressButton("Phone", "radio");
		await fillField("Phone number", "+14155550199");
		await fillField("Password", PASSWORD);
		await pressButton("Continue");
		await screen.findByText("Enter your code");
		fireEvent.press(screen.getByRole("button", { name: "Back" }));
		expect(await screen.findByLabelText("Phone number")).toHaveDisplayValue("+14155550199");
	});

	it("offers recovery, and keeps the bytes, when a store is unreadable", async () => {
		jest.spyOn(console, "error").mockImplementationOnce(() => {});
		const device = await createSignedInDevice(server);
		await device.client.stop();
		device.storedEntries["tern/store/outbox"] = "corrupt";
		await renderApp(device);
		expect(await screen.findByText("Tern can't open its data")).toBeOnTheScreen();
		expect(device.storedEntries["tern/store/outbox"]).toBe("corrupt");
	});
});
