// Each fixture creates one resource of `owner`. Where it can be shared, `member` has access and `removedMember` had it.
// It returns the values of the endpoint's path parameters, and whatever else a valid input needs.
import { randomUUID } from "node:crypto";
import { sendMessage } from "../../src/messages/send-message";
import { linkCalendar } from "../planner/support";
import { createTeamOf, joinTeam } from "../support/billing";
import { startCall } from "../support/calls";
import { createTextPayload } from "../support/chats";
import { removeMember } from "../support/groups";
import { createTusClient, uploadPhoto } from "../support/media";
import { getTimeInMinutes, joinMeeting, scheduleMeeting } from "../support/meetings";

export const KEY_FINGERPRINT = "a".repeat(64);

export function createThreadMessage() {
	return { id: randomUUID(), role: "user", ciphertext: "AAAA" };
}

export function createThreadInput() {
	const firstMessage = createThreadMessage();
	return { id: randomUUID(), keyFingerprint: KEY_FINGERPRINT, encryptedTopic: "AAAA", firstMessage };
}

export function createScheduleInput({ id }) {
	return { conversationId: id, clientId: randomUUID(), body: "Hello", sendAt: getTimeInMinutes(60) };
}

export async function createGroup({ owner, member, removedMember }, type = "group") {
	const memberIds = [member.id, removedMember.id];
	const { body } = await owner.api.post("/conversations", { type, title: "Choir", memberIds });
	await removeMember(owner, body.id, removedMember);
	return { id: body.id, userId: member.id };
}

export function createChannel(context) {
	return createGroup(context, "channel");
}

/** `userId` is a third member, because removing oneself needs no role. */
export async function createGroupWithTarget(context) {
	const { id } = await createGroup(context);
	const target = await context.createUser();
	await context.owner.api.post(`/conversations/${id}/members`, { memberIds: [target.id] });
	return { id, userId: target.id };
}

export async function createInviteLink(context) {
	const { id } = await createGroup(context);
	return (await context.owner.api.post(`/conversations/${id}/invite-link`)).body;
}

/** The message is sent before the removal, so `removedMember` could see it. */
export async function createMessage({ server, owner, member, removedMember }, content = {}) {
	const memberIds = [member.id, removedMember.id];
	const { body } = await owner.api.post("/conversations", { type: "group", title: "Choir", memberIds });
	const message = await sendMessage(server.context, owner.id, { ...createTextPayload(body.id, "Hello"), ...content });
	await removeMember(owner, body.id, removedMember);
	return { id: body.id, messageId: message.id, clientId: message.clientId };
}

export function createPoll(context) {
	return createMessage(context, { kind: "poll", poll: { question: "When?", options: ["Now", "Later"] } });
}

export async function createPhoto(context) {
	const { id } = await uploadPhoto(context.server, context.owner);
	await createMessage(context, { kind: "image", mediaId: id });
	return { id };
}

export async function createUpload({ server, owner }) {
	const tusClient = createTusClient(server, owner);
	const path = await tusClient.createUpload(5);
	await tusClient.sendPart(path, 0, "Hello");
	return { id: path.split("/").at(-1) };
}

export async function createScheduledMessage(context) {
	return (await context.owner.api.post("/scheduled-messages", createScheduleInput(await createGroup(context)))).body;
}

/** The call starts before the removal, so `removedMember` was rung. */
export async function createCall({ owner, member, removedMember }) {
	const memberIds = [member.id, removedMember.id];
	const { body } = await owner.api.post("/conversations", { type: "group", title: "Choir", memberIds });
	const { id } = await startCall(owner, body.id);
	await removeMember(owner, body.id, removedMember);
	return { id, userId: member.id };
}

export async function createFeed(context) {
	const { id } = await createCall(context);
	return (await context.owner.sendRequest("room:join", { roomId: id })).data;
}

async function inviteToMeeting({ owner, member, removedMember }) {
	const { body } = await scheduleMeeting(owner, { inviteeIds: [member.id, removedMember.id], allowRecording: true });
	return { id: body.id, code: body.linkCode, userId: member.id };
}

export async function createMeeting(context) {
	const meeting = await inviteToMeeting(context);
	await context.owner.api.patch(`/meetings/${meeting.id}`, { inviteeIds: [context.member.id] });
	return meeting;
}

export async function createLiveMeeting(context) {
	const { owner, member, removedMember } = context;
	const meeting = await inviteToMeeting(context);
	const path = `/meetings/${meeting.id}`;
	for (const user of [owner, member, removedMember]) await joinMeeting(user, path);
	await owner.api.put(`${path}/members/${removedMember.id}/admission`, { admission: "denied" });
	return meeting;
}

export async function createEndedMeeting(context) {
	const meeting = await createLiveMeeting(context);
	await context.owner.api.post(`/meetings/${meeting.id}/end`);
	return meeting;
}

/** `userId` is a third member, because removing oneself needs no role. */
export async function createTeam({ server, owner, member, removedMember, createUser }) {
	const team = await createTeamOf(server, owner);
	const target = await createUser();
	for (const user of [member, removedMember, target]) await joinTeam(team, user);
	await owner.api.delete(`${team.path}/members/${removedMember.id}`);
	return { id: team.teamId, userId: target.id };
}

/** `member` has an invitation, and that of `removedMember` is revoked. */
export async function createTeamInvitation({ server, owner, member, removedMember }) {
	const { teamId, path } = await createTeamOf(server, owner);
	await owner.api.post(`${path}/invitations`, { userIds: [member.id, removedMember.id] });
	await owner.api.delete(`${path}/invitations/${removedMember.id}`);
	return { id: teamId, userId: member.id };
}

export async function createThread({ owner }) {
	const thread = createThreadInput();
	await owner.api.post("/assistant/threads", thread);
	return thread;
}

export async function createTask({ owner }) {
	return (await owner.api.post("/tasks", { title: "Tax return", deadline: getTimeInMinutes(60) })).body;
}

export async function createCalendarLink({ server, owner }) {
	return (await linkCalendar(server, owner, "google")).link;
}

export async function getSession({ owner }) {
	return (await owner.api.get("/sessions")).body.sessions[0];
}

/** `owner` has written to `member`, who may therefore see their presence. */
export async function createPresence({ server, owner, member }) {
	const { body } = await owner.api.post("/conversations", { type: "direct", memberIds: [member.id] });
	await sendMessage(server.context, owner.id, createTextPayload(body.id, "Hello"));
	return { id: owner.id };
}
