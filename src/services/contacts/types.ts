import type { Permission } from "../permission";

export interface DeviceContact {
	id: string;
	name: string;
	/** As the user saved them. */
	phoneNumbers: string[];
}

export interface ContactsService extends Permission {
	/** Returns the contacts that have a phone number. */
	listContacts(): Promise<DeviceContact[]>;
}
