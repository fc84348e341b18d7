import { setAppLockEnabled, unlockApp } from "@/src/actions/app-lock";
import { createSignedInDevice, relaunchApp } from "../support/test-client";
import { setUpServer } from "../support/test-server";

const server = setUpServer();

async function createDeviceWithAppLock() {
	const device = await createSignedInDevice(server);
	await setAppLockEnabled(device.client, true);
	return device;
}

function getLockStatus({ client }) {
	return client.stores.appLock.status.get();
}

function mockAuthentication({ services }, result) {
	jest.spyOn(services.appLock, "authenticateUser").mockResolvedValue(result);
}

describe("app lock", () => {
	it("covers the app as it leaves the foreground", async () => {
		const device = await createDeviceWithAppLock();
		device.setForeground(false);
		expect(getLockStatus(device)).toBe("covered");
	});

	it.each([
		[59_000, "unlocked"],
		[60_000, "locked"],
		[-1_000, "locked"],
	])("after %i ms in the background is %s", async (elapsedMs, expectedStatus) => {
		const device = await createDeviceWithAppLock();
		const startMs = Date.now();
		const clock = jest.spyOn(Date, "now").mockReturnValue(startMs);
		device.setForeground(false);
		clock.mockReturnValue(startMs + elapsedMs);
		device.setForeground(true);
		clock.mockRestore();
		expect(getLockStatus(device)).toBe(expectedStatus);
	});

	it.each([
		["success", "unlocked"],
		["cancelled", "locked"],
		["failed", "locked"],
		["unavailable", "unlocked"],
	])("after a relaunch and the authentication result %s is %s", async (result, expectedStatus) => {
		const device = await createDeviceWithAppLock();
		await relaunchApp(device);
		mockAuthentication(device, result);
		await unlockApp(device.client);
		expect(getLockStatus(device)).toBe(expectedStatus);
	});

	it("cannot be enabled on a phone without a passcode", async () => {
		const device = await createSignedInDevice(server);
		mockAuthentication(device, "unavailable");
		await setAppLockEnabled(device.client, true);
		expect(device.client.stores.appLock.isEnabled.get()).toBe(false);
	});

	it("cannot be disabled without authentication", async () => {
		const device = await createDeviceWithAppLock();
		mockAuthentication(device, "cancelled");
		await setAppLockEnabled(device.client, false);
		expect(device.client.stores.appLock.isEnabled.get()).toBe(true);
	});
});
