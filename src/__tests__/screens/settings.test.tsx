import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { setAppLockEnabled, setAppLockTimeout } from "@/src/actions/app-lock";
import { startCall } from "@/src/actions/calls";
import { fillField, pressButton, renderApp } from "../support/render-app";
import { createDirectChat, createSignedInDevice, PASSWORD, sendTexts } from "../support/test-client";
import { createTestDevice } from "../support/test-device";
import { setUpServer } from "../support/test-server";

const server = setUpServer();

function cancelAuthentication({ services }) {
	return jest.spyOn(services.appLock, "authenticateUser").mockResolvedValue("cancelled");
}

describe("app lock", () => {
	it("hides the screen's content at launch", async () => {
		const device = await createSignedInDevice(server, "Ana");
		await setAppLockEnabled(device.client, true);
		cancelAuthentication(device);
		await renderApp(device, "/settings");
		await screen.findByText("Tern is locked");
		expect(screen.queryByText("Ana")).toBeNull();
	});

	it("covers an open dialog", async () => {
		const device = await createSignedInDevice(server);
		await setAppLockEnabled(device.client, true);
		setAppLockTimeout(device.client, 0);
		await renderApp(device, "/settings");
		await pressButton("Sign out");
		await screen.findByText("Sign out of Tern?");
		cancelAuthentication(device);
		device.setForeground(false);
		device.setForeground(true);
		await screen.findAllByText("Tern is locked");
		expect(screen.queryByText("Sign out of Tern?")).toBeNull();
	});

	it("leaves an incoming call answerable", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await setAppLockEnabled(ben.client, true);
		cancelAuthentication(ben);
		await renderApp(ben);
		await screen.findByText("Tern is locked");
		await startCall(ana.client, conversationId, "voice");
		await pressButton("Answer");
		expect(await screen.findByRole("button", { name: "End" })).toBeOnTheScreen();
	});
});

describe("the profile form", () => {
	async function editName(name) {
		await renderApp(await createSignedInDevice(server, "Ana"), "/settings");
		await pressButton("Edit profile");
		await fillField("Name", name);
	}

	it("asks before discarding a changed name", async () => {
		await editName("Ana Silva");
		await pressButton("Back");
		expect(await screen.findByRole("button", { name: "Discard" })).toBeOnTheScreen();
	});

	it("returns to Settings once it is saved", async () => {
		await editName("Ana Silva");
		await pressButton("Save");
		expect(await screen.findByRole("button", { name: "Edit profile" })).toHaveTextContent(/Ana Silva/);
	});

	it("opens once after a double tap", async () => {
		await renderApp(await createSignedInDevice(server), "/settings");
		const row = await screen.findByRole("button", { name: "Edit profile" });
		fireEvent.press(row);
		fireEvent.press(row);
		await screen.findByText("Your profile");
		expect(screen.getAllByText("Your profile", { includeHiddenElements: true })).toHaveLength(1);
	});
});

it("About Tern opens the build's support address", async () => {
	process.env.EXPO_PUBLIC_SUPPORT_URL = "mailto:help@example.com";
	const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue();
	await renderApp(await createSignedInDevice(server), "/settings/about");
	await pressButton("Contact support");
	expect(openUrl).toHaveBeenCalledWith("mailto:help@example.com");
});

describe("a notification tapped while signed out", () => {
	it("opens its screen after sign-in", async () => {
		const { ana, ben, conversationId } = await createDirectChat(server);
		await sendTexts(ana, conversationId, ["First message", "Latest message"]);
		const device = await createTestDevice(server);
		await renderApp(device, "/sign-in");
		device.services.push.tapNotification({
			data: { route: `/chat/${conversationId}`, tag: "message", conversationId },
		});
		await fillField("Password", PASSWORD);
		await fillField("Email", ben.client.stores.currentUser.get().email);
		await pressButton("Sign in");
		expect(await screen.findByText("First message", { exact: false })).toBeOnTheScreen();
	});
});
