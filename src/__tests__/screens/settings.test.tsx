import { act, fireEvent, screen } from "@testing-library/react-native";
import { Mutex } from "async-mutex";
import { router } from "expo-router";
import { Linking } from "react-native";
import { setAppLockEnabled, setAppLockTimeout } from "@/src/actions/app-lock";
import { startCall } from "@/src/actions/calls";
import { editMessage } from "@/src/actions/message-changes";
import { registerCleanup } from "../support/cleanup";
import { fillField, pressButton, renderApp } from "../support/render-app";
import { createDirectChat, createSignedInDevice, PASSWORD, sendTexts } from "../support/test-client";
import { createTestDevice } from "../support/test-device";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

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
		const device = await createSignedInDevice(server, "Ana");
		await renderApp(device, "/settings");
		await pressButton("Edit profile");
		await fillField("Name", name);
		return device;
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

	it("does not close a screen that was opened during a slow save", async () => {
		const device = await editName("Ana Silva");
		const requestLock = new Mutex();
		await requestLock.acquire();
		device.client.api.interceptors.request.use((request) => requestLock.runExclusive(() => request));
		await pressButton("Save");
		act(() => router.push("/settings/about"));
		requestLock.release();
		await waitUntil(() => expect(device.client.stores.currentUser.get().displayName).toBe("Ana Silva"));
		await act(async () => {});
		expect(device.route).toBe("(main)/settings/about");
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

it("Sign out warns of an edit that was made offline", async () => {
	const { ana, conversationId } = await createDirectChat(server);
	const [message] = await sendTexts(ana, conversationId, ["See you at 6"]);
	ana.setOnline(false);
	await editMessage(ana.client, message, "See you at 7");
	await renderApp(ana, "/settings");
	await pressButton("Sign out");
	expect(await screen.findByText(/that you made offline will be lost/)).toBeOnTheScreen();
});

it("a screen that fails to render says what to do next", async () => {
	const device = await createSignedInDevice(server);
	const consoleSpy = jest.spyOn(console, "error").mockImplementation(() => {});
	registerCleanup(() => consoleSpy.mockRestore());
	device.services.crashReporter.getStatus = () => {
		throw new Error("getStatus failed");
	};
	await renderApp(device, "/settings/about");
	expect(await screen.findByText(/close Tern and open it again/)).toBeOnTheScreen();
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
