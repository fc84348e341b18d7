import { isAgendaRequested } from "@/src/actions/assistant-agenda";
import { askQuestion } from "@/src/actions/assistant-replies";
import { addActionItems, createMessageReminder } from "@/src/actions/linked-tasks";
import { createMeeting } from "@/src/actions/meetings";
import { scheduleMessage } from "@/src/actions/scheduled-messages";
import { createTask, listTasks } from "@/src/actions/tasks";
import { fetchThreadMessages } from "@/src/api/assistant-queries";
import { getScheduledMessagesQuery } from "@/src/api/planning-queries";
import { createId } from "@/src/utils/ids";
import { convertToLocalDateTime } from "@/src/utils/local-date-time";
import { createConsentingDevice, enqueueModelResponse, findPrompt } from "../support/assistant";
import { createDirectChat, createSignedInDevice, sendTexts } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpServer();

/** Resolves to the reply as the server stores it. */
async function askInNewThread({ client }, question) {
	const threadId = createId();
	const listMessages = () => fetchThreadMessages(client, threadId);
	await askQuestion(client, threadId, question);
	await waitUntil(async () => expect(await listMessages()).toHaveLength(2));
	return (await listMessages())[1];
}

describe("Juno", () => {
	it("saves a reply that has a proposal and no text", async () => {
		await enqueueModelResponse(server, {
			text: "",
			toolCalls: [{ name: "propose_task", input: { title: "Buy milk" } }],
		});
		const reply = await askInNewThread(await createConsentingDevice(server), "We're out of milk");
		expect(reply).toMatchObject({ content: "Here's what I suggest.", proposals: [{ title: "Buy milk" }] });
	});

	it("reads tasks and meetings to plan the day", async () => {
		const device = await createConsentingDevice(server);
		await createTask(device.client, { title: "Renew passport" });
		await createMeeting(device.client, { title: "Budget review", durationMin: 30 });
		await askInNewThread(device, "Plan my day");
		expect(await findPrompt(server, "Plan my day")).toMatch(/Budget review.*Renew passport/);
	});

	it("reads no task for another question", async () => {
		const device = await createConsentingDevice(server);
		await createTask(device.client, { title: "Renew passport" });
		await askInNewThread(device, "Hello");
		expect(await findPrompt(server, "Hello")).not.toContain("Renew passport");
	});

	it.each([
		["user", "PLAN  MY DAY!", true],
		["user", "What’s on my calendar?", true],
		["user", "Ideas for a gloomy day", false],
		["assistant", "Say plan my day", false],
	])("treats the %s turn %j as an agenda request: %s", (role, content, expected) => {
		expect(isAgendaRequested([{ role, content }])).toBe(expected);
	});
});

describe("a reminder about a message", () => {
	it("is due 15 minutes after the reminder time", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		const [message] = await sendTexts(ana, conversationId, ["Buy milk"]);
		await createMessageReminder(ana.client, message, "2037-01-05T09:00:00Z");
		expect(listTasks(ana.client)).toMatchObject([
			{ title: "Buy milk", notes: null, deadline: "2037-01-05T09:15:00.000Z" },
		]);
	});

	it("keeps a long message in its notes", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		const [message] = await sendTexts(ana, conversationId, ["🥛".repeat(300)]);
		await createMessageReminder(ana.client, message, "2037-01-05T09:00:00Z");
		expect(listTasks(ana.client)).toMatchObject([{ title: `${"🥛".repeat(90)}…`, notes: "🥛".repeat(300) }]);
	});
});

describe("action items", () => {
	const items = [
		{ id: createId(), title: "Write notes", deadline: "2037-01-05" },
		{ id: createId(), title: "Brief support", deadline: null },
	];

	it("are due at 17:00 on their date", async () => {
		const { client } = await createSignedInDevice(server);
		await addActionItems(client, createId(), [items[0]]);
		expect(convertToLocalDateTime(listTasks(client)[0].deadline)).toEqual({ date: "2037-01-05", time: "17:00" });
	});

	it("are added once", async () => {
		const { client } = await createSignedInDevice(server);
		const meetingId = createId();
		await Promise.all([addActionItems(client, meetingId, [items[1]]), addActionItems(client, meetingId, items)]);
		expect(listTasks(client)).toHaveLength(2);
	});
});

describe("send later", () => {
	it("stores the newer text when an attempt is repeated", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		const input = { conversationId, clientId: createId(), sendAt: new Date(Date.now() + 3_600_000).toISOString() };
		await scheduleMessage(ana.client, { ...input, body: "Train at 6" });
		await scheduleMessage(ana.client, { ...input, body: "Train at 7" });
		expect(await getScheduledMessagesQuery(ana.client).queryFn()).toMatchObject([{ body: "Train at 7" }]);
	});
});
