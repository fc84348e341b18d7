import * as Contacts from "expo-contacts";
import * as Network from "expo-network";
import * as SecureStore from "expo-secure-store";
import { nativeContactsService } from "@/src/services/contacts/native";
import { nativeNetworkService } from "@/src/services/network/native";
import { nativeSecureStorage } from "@/src/services/storage/native";
import { writeCredentials } from "@/src/stores/credentials";

// Only the native modules are replaced. The libraries' own JavaScript, with its argument checks, runs.
jest.mock("expo-secure-store/build/ExpoSecureStore", () => ({
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
	setValueWithKeyAsync: jest.fn(),
}));
jest.mock("expo-network/build/ExpoNetwork", () => ({ addListener: jest.fn() }));
jest.mock("../../../node_modules/expo-contacts/src/ExpoContactsNext", () => ({
	Contact: Object.assign(class {}, { getAllDetails: jest.fn() }),
}));

describe("contacts adapter", () => {
	it("lists contacts that have a number, naming a nameless one by it", async () => {
		jest.mocked(Contacts.Contact.getAllDetails).mockResolvedValue([
			{ id: "1", fullName: "Ana", phones: [{ number: "020 7946 0958" }, { number: undefined }] },
			{ id: "2", fullName: null, phones: [{ number: "555 0100" }] },
			{ id: "3", fullName: "Email only", phones: [] },
		]);
		expect(await nativeContactsService.listContacts()).toEqual([
			{ id: "1", name: "Ana", phoneNumbers: ["020 7946 0958"] },
			{ id: "2", name: "555 0100", phoneNumbers: ["555 0100"] },
		]);
	});
});

describe("secure storage adapter", () => {
	it("writes credentials that are readable while the phone is locked", async () => {
		await writeCredentials(nativeSecureStorage, {});
		expect(jest.requireMock("expo-secure-store/build/ExpoSecureStore").setValueWithKeyAsync).toHaveBeenCalledWith(
			"{}",
			"tern.credentials",
			{
				keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
			},
		);
	});
});

describe("network adapter", () => {
	it("reports a switch of network but not a repeat of the same state", () => {
		const listener = jest.fn();
		nativeNetworkService.onChange(listener);
		const [, emitState] = jest.requireMock("expo-network/build/ExpoNetwork").addListener.mock.calls[0];
		const { WIFI, CELLULAR } = Network.NetworkStateType;
		for (const type of [WIFI, WIFI, CELLULAR]) emitState({ type, isConnected: true });
		expect(listener).toHaveBeenCalledTimes(2);
	});
});
