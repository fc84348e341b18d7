import type { ConfirmIdentifierInput, RequestIdentifierCodeInput } from "@tern/protocol/auth";
import type { UpdateUserInput, User } from "@tern/protocol/users";
import type { AppClient } from "@/src/client";
import type { Appearance } from "@/src/stores/schema";

export async function updateAccount(client: AppClient, changes: UpdateUserInput): Promise<void> {
	const response = await client.api.patch<User>("/users/me", changes);
	client.stores.currentUser.set(response.data);
}

export async function requestIdentifierCode(client: AppClient, input: RequestIdentifierCodeInput): Promise<void> {
	await client.api.post("/users/me/identifiers/codes", input);
}

export async function confirmIdentifier(client: AppClient, input: ConfirmIdentifierInput): Promise<void> {
	const response = await client.api.post<User>("/users/me/identifiers", input);
	client.stores.currentUser.set(response.data);
}

export function setAppearance(client: AppClient, appearance: Appearance): void {
	client.stores.appearance.set(appearance);
}
