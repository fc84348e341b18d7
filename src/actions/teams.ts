import type { AppClient } from "@/src/client";
import { refreshEntitlements } from "./billing";

export async function createTeam(client: AppClient, name: string): Promise<void> {
	await client.api.post("/teams", { name });
	await refreshEntitlements(client);
}

export async function renameTeam(client: AppClient, teamId: string, name: string): Promise<void> {
	await client.api.patch(`/teams/${teamId}`, { name });
	await refreshEntitlements(client);
}

export async function deleteTeam(client: AppClient, teamId: string): Promise<void> {
	await client.api.delete(`/teams/${teamId}`);
	await refreshEntitlements(client);
}

export async function inviteToTeam(client: AppClient, teamId: string, userIds: string[]): Promise<void> {
	await client.api.post(`/teams/${teamId}/invitations`, { userIds });
	await refreshEntitlements(client);
}

export async function acceptTeamInvitation(client: AppClient, teamId: string): Promise<void> {
	await client.api.post(`/teams/${teamId}/join`);
	await refreshEntitlements(client);
}

/** Declines the user's own invitation, or revokes another's. */
export async function removeTeamInvitation(client: AppClient, teamId: string, userId: string): Promise<void> {
	await client.api.delete(`/teams/${teamId}/invitations/${userId}`);
	await refreshEntitlements(client);
}

/** With the user's own id, leaves the team. */
export async function removeTeamMember(client: AppClient, teamId: string, userId: string): Promise<void> {
	await client.api.delete(`/teams/${teamId}/members/${userId}`);
	await refreshEntitlements(client);
}

export async function setTeamSeat(client: AppClient, teamId: string, userId: string, hasSeat: boolean): Promise<void> {
	await client.api.patch(`/teams/${teamId}/members/${userId}`, { hasSeat });
	await refreshEntitlements(client);
}
