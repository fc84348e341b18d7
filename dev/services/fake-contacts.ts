import type { ContactsService, DeviceContact } from "@/src/services/contacts/types";
import { createFakePermission, type FakeDevice } from "./fake-device";

/** The seeded accounts' numbers as people save them, and two people who are not on Tern. */
const ADDRESS_BOOK: DeviceContact[] = [
	{ id: "1", name: "Alex Lindqvist", phoneNumbers: ["+1 415 555 0101"] },
	{ id: "2", name: "Maya Okafor", phoneNumbers: ["(415) 555-0102"] },
	{ id: "3", name: "Daniel Reed", phoneNumbers: ["+44 (0)20 7946 0103", "*100#"] },
	{ id: "4", name: "Kenji Sato", phoneNumbers: ["415.555.0104"] },
	{ id: "5", name: "Inês Costa", phoneNumbers: ["1-415-555-0105"] },
	{ id: "6", name: "Omar Haddad", phoneNumbers: ["+14155550106"] },
	{ id: "7", name: "Priya Nair", phoneNumbers: ["+1 415 555 0107"] },
	{ id: "8", name: "Sam Whitfield", phoneNumbers: ["(415) 555-0188"] },
	{ id: "9", name: "Lena Fischer", phoneNumbers: ["+1 415 555 0199"] },
];

export function createFakeContactsService(device: FakeDevice): ContactsService {
	return { ...createFakePermission(device, "contacts"), listContacts: async () => ADDRESS_BOOK };
}
