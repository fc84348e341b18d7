import type { ChangePasswordInput } from "@tern/protocol/auth";
import { getSessionsQuery } from "@/src/api/session-queries";
import type { AppClient } from "@/src/client";
import { destroyClient } from "./client-lifecycle";
import { getClientSlot } from "./running-client";

function refreshSessions(client: AppClient): Promise<void> {
	return client.queryClient.invalidateQueries({ queryKey: getSessionsQuery(client).queryKey });
}

export async function changePassword(client: AppClient, input: ChangePasswordInput): Promise<void> {
	await client.api.post("/auth/password", input);
}

export async function signOutDevice(client: AppClient, sessionId: string): Promise<void> {
	await client.api.delete(`/sessions/${sessionId}`);
	await refreshSessions(client);
}

export async function signOutOtherDevices(client: AppClient): Promise<void> {
	await client.api.delete("/sessions");
	await refreshSessions(client);
}

export async function deleteAccount(client: AppClient, password: string): Promise<void> {
	await client.api.post("/auth/delete", { password });
	// The server closes the socket before it responds, so the client may have been destroyed already.
	if (getClientSlot(client.services).client === client) await destroyClient(client, "deleted");
}
