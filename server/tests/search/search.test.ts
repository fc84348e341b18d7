import { randomUUID } from "node:crypto";
import { foldMessageText } from "@tern/protocol/search";
import { expect, test } from "vitest";
import { createConnectedUser, createDirectChat, sendNumberedTexts, sendText } from "../support/chats";
import { addMember, createGroupChat } from "../support/groups";
import { uploadFile } from "../support/media";
import { setUpServer } from "../support/test-server";

const server = await setUpServer();

function requestSearch(user, parameters) {
	return user.api.get(`/messages/search?${new URLSearchParams(parameters)}`);
}

async function searchBodies(user, parameters) {
	return (await requestSearch(user, parameters)).body.messages.map(({ body }) => body);
}

test.each([
	["FERR", "The ferry leaves", "The train leaves"],
	["ines", "Olá INÊS", "Olá Inga"],
	["cafe\u0301", "Cafe at 5", "Cake at 5"],
	["strasse", "Hauptstraße 4", "Hauptstrand 4"],
	["istanbul", "İSTANBUL", "İzmir"],
	["οδος", "ΟΔΌΣ", "ΟΔΗΓΌΣ"],
	["ПРИВЕТ", "привет!", "пока!"],
	["東京", "明日東京駅で", "明日京都駅で"],
	["ｶﾞｲﾄﾞ", "ガイドです", "カイトです"],
	["한", "한국", "하나"],
	["مرحبا\u200f", "مَرْحَبًا", "مساء"],
	["  pier   ferry ", "Ferry from\nPier 4", "Ferry from town"],
	["i'll", "I’ll go", "Ill"],
	["❤️", "Thanks ❤\ufe0d", "Thanks 🔥"],
	["100%", "100% sure", "1000 times"],
	["％", "5% off", "5 off"],
	["a_b", "a_b", "axb"],
	["\\", "C:\\temp", "C:/temp"],
])("%j finds %j and not %j", async (query, matchingBody, otherBody) => {
	const { ana, ben, conversationId } = await createDirectChat(server);
	await sendText(ana, conversationId, matchingBody);
	await sendText(ana, conversationId, otherBody);
	expect(await searchBodies(ben, { query })).toEqual([matchingBody]);
});

test("PostgreSQL folds each letter and digit as the app does", async () => {
	const characters = Array.from({ length: 0x1c00 }, (_, codePoint) => String.fromCodePoint(codePoint)).filter((text) =>
		/[\p{Ll}\p{Lu}\p{Lt}\p{Lo}\p{N}]/u.test(text),
	);
	const { rows } = await server.context.database.query(
		"SELECT text, fold_message_text(text) AS folded FROM unnest($1::text[]) text",
		[characters],
	);
	expect(rows.filter(({ text, folded }) => folded !== foldMessageText(text))).toEqual([]);
});

test("a poll is found by its question", async () => {
	const { ana, conversationId } = await createDirectChat(server);
	const poll = { question: "Which ferry?", options: ["8:15", "9:30"], multi: false, anonymous: false };
	await ana.sendRequest("message:send", { conversationId, clientId: randomUUID(), kind: "poll", poll });
	expect((await requestSearch(ana, { query: "ferry" })).body.messages).toMatchObject([{ kind: "poll" }]);
});

test("results come from every chat, newest first, unless one chat is named", async () => {
	const { ana, ben, conversationId } = await createGroupChat(server);
	const { body: directChat } = await ana.api.post("/conversations", { type: "direct", memberIds: [ben.id] });
	await sendText(ana, conversationId, "Group ferry");
	server.clock.advanceSeconds(1);
	await sendText(ana, directChat.id, "Direct ferry");
	expect(await searchBodies(ben, { query: "ferry" })).toEqual(["Direct ferry", "Group ferry"]);
	expect(await searchBodies(ben, { query: "ferry", conversationId })).toEqual(["Group ferry"]);
});

test("results continue from an offset", async () => {
	const { ana, conversationId } = await createDirectChat(server);
	await sendNumberedTexts(ana, conversationId, 132);
	expect((await requestSearch(ana, { query: "1" })).body.hasMore).toBe(true);
	expect(await searchBodies(ana, { query: "1", offset: 50 })).toEqual(["10", "1"]);
});

test("messages from before the user joined are not found", async () => {
	const { ana, conversationId } = await createGroupChat(server);
	const dev = await createConnectedUser(server);
	await sendText(ana, conversationId, "Early ferry");
	await addMember(ana, conversationId, dev);
	await sendText(ana, conversationId, "Late ferry");
	expect(await searchBodies(dev, { query: "ferry" })).toEqual(["Late ferry"]);
});

test("searching another user's chat is refused", async () => {
	const { conversationId } = await createDirectChat(server);
	const { body } = await requestSearch(await createConnectedUser(server), { query: "ferry", conversationId });
	expect(body.error.code).toBe("not_member");
});

test.each(["", "  ", "\u0301", "a\0", "a".repeat(201)])("the query %j is refused", async (query) => {
	const { body } = await requestSearch(await createConnectedUser(server), { query });
	expect(Object.keys(body.error.fields)).toEqual(["query"]);
});

test.each(["me", "everyone"])("a message deleted for %s is not found", async (deleteScope) => {
	const { ana, conversationId } = await createDirectChat(server);
	const message = await sendText(ana, conversationId, "Gate code 4471");
	await ana.sendRequest("message:delete", { messageId: message.id, deleteScope });
	expect(await searchBodies(ana, { query: "4471" })).toEqual([]);
});

test("a file is found by its name", async () => {
	const { ana, conversationId } = await createDirectChat(server);
	const { body: media } = await uploadFile(server, ana, "file", "content", "Résumé.txt");
	await ana.sendRequest("message:send", { conversationId, clientId: randomUUID(), kind: "file", mediaId: media.id });
	expect((await requestSearch(ana, { query: "resume" })).body.messages).toMatchObject([{ kind: "file" }]);
});
