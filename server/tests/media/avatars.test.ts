import { expect, test } from "vitest";
import { createDirectChat, getConversation } from "../support/chats";
import { createGroupChat } from "../support/groups";
import { listStoredObjects, uploadPhoto } from "../support/media";
import { setUpServer } from "../support/test-server";
import { createTestUser } from "../support/users";

const server = await setUpServer();

async function setAvatar(user, path) {
	return user.api.put(`${path}/avatar`, { mediaId: (await uploadPhoto(server, user)).id });
}

test("any signed-in user can see a profile photo", async () => {
	const { body: ana } = await setAvatar(await createTestUser(server), "/users/me");
	const otherUser = await createTestUser(server);
	expect((await otherUser.api.get(ana.avatarUrl)).status).toBe(200);
});

test("removing a profile photo deletes its bytes", async () => {
	const ana = await createTestUser(server);
	const { id } = await uploadPhoto(server, ana);
	await ana.api.put("/users/me/avatar", { mediaId: id });
	expect((await ana.api.put("/users/me/avatar", { mediaId: null })).body.avatarUrl).toBeNull();
	await expect.poll(() => listStoredObjects(server, `media/${id}`)).toEqual([]);
});

test("another user's photo cannot become an avatar", async () => {
	const { id } = await uploadPhoto(server, await createTestUser(server));
	const ben = await createTestUser(server);
	expect((await ben.api.put("/users/me/avatar", { mediaId: id })).status).toBe(404);
});

test.each(["group", "channel"])("a %s's photo is visible to members only", async (type) => {
	const { ana, ben, conversationId } = await createGroupChat(server, { type });
	await setAvatar(ana, `/conversations/${conversationId}`);
	const { avatarUrl } = await getConversation(ben, conversationId);
	const otherUser = await createTestUser(server);
	expect((await ben.api.get(avatarUrl)).status).toBe(200);
	expect((await otherUser.api.get(avatarUrl)).status).toBe(404);
});

test("a member who is not an admin cannot set a group's photo", async () => {
	const { ben, conversationId } = await createGroupChat(server);
	expect((await setAvatar(ben, `/conversations/${conversationId}`)).status).toBe(403);
});

test("a direct chat has no photo of its own", async () => {
	const { ana, conversationId } = await createDirectChat(server);
	expect((await setAvatar(ana, `/conversations/${conversationId}`)).status).toBe(403);
});
