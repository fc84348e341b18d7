import * as Contacts from "expo-contacts";
import type { ContactsService } from "./types";

export const nativeContactsService: ContactsService = {
	getPermission: async () => (await Contacts.getPermissionsAsync()).status,
	requestPermission: async () => (await Contacts.requestPermissionsAsync()).status,
	async listContacts() {
		const contacts = await Contacts.Contact.getAllDetails([
			Contacts.ContactField.FULL_NAME,
			Contacts.ContactField.PHONES,
		] as const);
		return contacts.flatMap(({ id, fullName, phones }) => {
			const phoneNumbers = phones?.flatMap((phone) => phone.number || []) ?? [];
			return phoneNumbers[0] ? { id, name: fullName || phoneNumbers[0], phoneNumbers } : [];
		});
	},
};
