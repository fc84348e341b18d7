import { createConnectedUser, listMessages } from "./chats";

/**
 * Three connected users in a group or channel that Ana owns. Ben joined before Cleo.
 * Its first message, with sequence 1, is the system message about its creation.
 */
export async function createGroupChat(server, { type = "group", title = "Book club" } = {}) {
	const [ana, ben, cleo] = await Promise.all(
		["Ana", "Ben", "Cleo"].map((displayName) => createConnectedUser(server, { displayName })),
	);
	const { body } = await ana.api.post("/conversations", { type, title, memberIds: [ben.id, cleo.id] });
	return { ana, ben, cleo, conversationId: body.id };
}

export function addMember(actor, conversationId, user) {
	return actor.api.post(`/conversations/${conversationId}/members`, { memberIds: [user.id] });
}

/** An `actor` who removes themselves leaves. */
export function removeMember(actor, conversationId, user) {
	return actor.api.delete(`/conversations/${conversationId}/members/${user.id}`);
}

export function setRole(actor, conversationId, user, role) {
	return actor.api.patch(`/conversations/${conversationId}/members/${user.id}`, { role });
}

export async function listSystemEvents(user, conversationId) {
	return (await listMessages(user, conversationId)).flatMap((message) => message.systemEvent ?? []);
}
