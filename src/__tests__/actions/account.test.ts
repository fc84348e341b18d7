import dayjs from "dayjs";
import { t } from "i18next";
import { setAppearance, updateAccount } from "@/src/actions/account";
import { deleteAccount } from "@/src/actions/account-security";
import { fetchAssistantKey } from "@/src/api/assistant-queries";
import { registerCleanup } from "../support/cleanup";
import { createSecondDevice, createSignedInDevice, PASSWORD } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

function mockLocalization(methodName, value) {
	const spy = jest.spyOn(jest.requireMock("expo-localization"), methodName).mockReturnValue(value);
	registerCleanup(() => spy.mockRestore());
}

describe("account deletion", () => {
	it("erases the device's data and keys", async () => {
		const device = await createSignedInDevice(server);
		await fetchAssistantKey(device.client);
		await deleteAccount(device.client, PASSWORD);
		await waitUntil(() => expect(device.client.stores.sessionEndReason.get()).toBe("deleted"));
		const keys = Object.keys({ ...device.keychainEntries, ...device.storedEntries });
		expect(keys.filter((key) => key.startsWith("tern"))).toEqual([]);
	});

	it("erases the keys of a device that was offline", async () => {
		const phone = await createSignedInDevice(server);
		const tablet = await createSecondDevice(server, phone);
		await fetchAssistantKey(tablet.client);
		tablet.setOnline(false);
		await deleteAccount(phone.client, PASSWORD);
		tablet.setOnline(true);
		await waitUntil(() => expect(tablet.keychainEntries).toEqual({}));
	});
});

describe("device settings", () => {
	it("moves the account to the phone's new time zone", async () => {
		const device = await createSignedInDevice(server);
		mockLocalization("getCalendars", [{ timeZone: "Asia/Tokyo" }]);
		device.setForeground(true);
		await waitUntil(() => expect(device.client.stores.currentUser.get().timeZone).toBe("Asia/Tokyo"));
	});

	it("stores the first of the phone's languages that the app has", async () => {
		mockLocalization("getLocales", [{ languageCode: "ca" }, { languageCode: "es" }, { languageCode: "en" }]);
		const { client } = await createSignedInDevice(server);
		await waitUntil(() => expect(client.stores.currentUser.get().systemLanguage).toBe("es"));
	});

	it("applies the chosen language to texts and dates", async () => {
		const { client } = await createSignedInDevice(server);
		await updateAccount(client, { languagePreference: "es" });
		expect([t("settings.title"), dayjs("2027-03-29").format("LL")]).toEqual(["Ajustes", "29 de marzo de 2027"]);
	});

	it("applies the appearance to native controls", async () => {
		const { client, services } = await createSignedInDevice(server);
		const setNativeAppearance = jest.spyOn(services.system, "setAppearance");
		setAppearance(client, "dark");
		expect(setNativeAppearance).toHaveBeenLastCalledWith("dark");
	});
});
