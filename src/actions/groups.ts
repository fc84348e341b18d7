import type { CreateGroupInput, MemberRole } from "@tern/protocol/conversations";
import { ApiError } from "@tern/protocol/errors";
import type { UserProfile } from "@tern/protocol/users";
import type { AppClient } from "@/src/client";
import { parseLinkCode } from "@/src/utils/links";
import { createConversation } from "./conversations";

interface AdditionResult<Result> {
	result: Result;
	/** Those whose block or privacy setting kept them out. */
	refusedUsers: UserProfile[];
}

/** The server adds all users or none, so a refused request is repeated without the users whom it names. */
async function addPermittedUsers<Result>(
	users: UserProfile[],
	sendAddRequest: (memberIds: string[]) => Promise<Result>,
): Promise<AdditionResult<Result>> {
	try {
		return { result: await sendAddRequest(users.map(({ id }) => id)), refusedUsers: [] };
	} catch (error) {
		if (!(error instanceof ApiError) || error.code !== "member_not_addable") throw error;
		const refusedUsers = users.filter((_, index) => error.fields?.[`memberIds.${index}`]);
		const permittedIds = users.filter((user) => !refusedUsers.includes(user)).map(({ id }) => id);
		return { result: await sendAddRequest(permittedIds), refusedUsers };
	}
}

function invalidateConversationQueries({ queryClient }: AppClient, conversationId: string): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: ["conversations", conversationId] });
}

/** The result is the id of the new group or channel. */
export function createGroup(
	client: AppClient,
	details: Omit<CreateGroupInput, "memberIds">,
	users: UserProfile[],
): Promise<AdditionResult<string>> {
	return addPermittedUsers(users, (memberIds) => createConversation(client, { ...details, memberIds }));
}

/** Returns the users who could not be added. */
export async function addMembers(
	client: AppClient,
	conversationId: string,
	users: UserProfile[],
): Promise<UserProfile[]> {
	const { refusedUsers } = await addPermittedUsers(users, async (memberIds) => {
		if (memberIds.length > 0) await client.api.post(`/conversations/${conversationId}/members`, { memberIds });
	});
	await invalidateConversationQueries(client, conversationId);
	return refusedUsers;
}

export async function removeMember(client: AppClient, conversationId: string, userId: string): Promise<void> {
	await client.api.delete(`/conversations/${conversationId}/members/${userId}`);
	await invalidateConversationQueries(client, conversationId);
}

export async function setMemberRole(
	client: AppClient,
	conversationId: string,
	userId: string,
	role: MemberRole,
): Promise<void> {
	await client.api.patch(`/conversations/${conversationId}/members/${userId}`, { role });
	await invalidateConversationQueries(client, conversationId);
}

/** Replaces the current link, if there is one. */
export async function createInviteLink(client: AppClient, conversationId: string): Promise<void> {
	await client.api.post(`/conversations/${conversationId}/invite-link`);
	await invalidateConversationQueries(client, conversationId);
}

export async function revokeInviteLink(client: AppClient, conversationId: string): Promise<void> {
	await client.api.delete(`/conversations/${conversationId}/invite-link`);
	await invalidateConversationQueries(client, conversationId);
}

export function getInviteUrl({ api }: AppClient, code: string): string {
	return api.getUri({ url: `/join/${code}` });
}

/** Returns the code when `url` is an invite link of this server. */
export function parseInviteUrl(client: AppClient, url: string): string | undefined {
	return parseLinkCode(getInviteUrl(client, ""), url);
}
