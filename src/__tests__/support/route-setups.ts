import { SEED_ACCOUNTS } from "@/dev/server/seed/accounts";
import { findDirectConversation } from "@/src/actions/conversations";
import { joinMeeting } from "@/src/actions/meeting-room";
import { createInstantMeeting } from "@/src/actions/meetings";
import { listTasks } from "@/src/actions/tasks";
import { startTestCall } from "./calls";
import { waitUntil } from "./wait-until";

async function fetchData({ client }, path) {
	return (await client.api.get(path)).data;
}

function getDirectChatId({ client }) {
	return findDirectConversation(client, SEED_ACCOUNTS.maya.id).id;
}

function getGroupId({ client }) {
	return client.stores.conversations.getAll().find(({ type, role }) => type === "group" && role !== "member").id;
}

async function findMessageParameters(device, kind) {
	const id = getDirectChatId(device);
	const { messages } = await fetchData(device, `/conversations/${id}/messages`);
	return { id, messageId: messages.find((message) => message.kind === kind).id };
}

async function findMeeting(device, period, title) {
	const { meetings } = await fetchData(device, `/meetings?period=${period}`);
	return meetings.find((meeting) => meeting.title === title);
}

async function joinNewMeeting({ client }) {
	await joinMeeting(client, (await createInstantMeeting(client)).id, { hasSeenRecordingNotice: true });
}

/**
 * What a route under app/(main) needs from the sample data: each function prepares the device and returns the
 * route's parameters. An entry also covers the routes beneath it, and the first match applies.
 */
export const ROUTE_SETUPS = {
	async call(device) {
		await startTestCall(device, getDirectChatId(device), "video");
		await waitUntil(() => expect(device.route).toBe("(main)/call"));
	},
	"chat/[id]/new-task": (device) => findMessageParameters(device, "text"),
	"chat/[id]/viewer": (device) => findMessageParameters(device, "image"),
	"chat/[id]": (device) => ({ id: getGroupId(device) }),
	"invite/[username]": () => ({ username: "priya" }),
	"join/[code]": () => ({ code: "revoked" }),
	"juno/[id]": async (device) => ({ id: (await fetchData(device, "/assistant/threads")).threads[0].id }),
	"meet/[code]": async (device) => ({ code: (await findMeeting(device, "upcoming", "Book club")).linkCode }),
	"meeting/[id]/edit": async (device) => ({ id: (await findMeeting(device, "upcoming", "Book club")).id }),
	"meeting/[id]": async (device) => ({ id: (await findMeeting(device, "past", "Launch review")).id }),
	"meeting/participants": joinNewMeeting,
	"meeting/room": joinNewMeeting,
	"task/[id]": ({ client }) => waitUntil(() => ({ id: listTasks(client)[0].id })),
};

/** Leaves the call or meeting that a setup entered. */
export async function leaveRooms({ client: { api, stores } }) {
	const roomId = stores.mediaRoom.access.get()?.roomId;
	if (!roomId) return;
	await api.post(`/${stores.calls.currentCall.get() ? "calls" : "meetings"}/${roomId}/leave`);
	await waitUntil(() => expect(stores.mediaRoom.isAudioReserved.get()).toBe(false));
}
