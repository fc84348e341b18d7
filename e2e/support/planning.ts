import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { SEED_ACCOUNTS } from "../../dev/server/seed/accounts";
import { createConversation } from "../../server/src/conversations/create-conversation";
import { sendMessage } from "../../server/src/messages/send-message";
import { getButton, getChatRow, getMessage, longPress } from "./chat";

const { alex, maya, daniel } = SEED_ACCOUNTS;

/** Maya writes `bodies` to Alex and Daniel in a new group, which `page` then opens. */
export async function openLaunchGroup(page: Page, { context }, bodies: string[]) {
	const group = { type: "group", title: "Launch team", memberIds: [alex.id, daniel.id] };
	const { id: conversationId } = await createConversation(context, maya.id, group);
	for (const body of bodies)
		await sendMessage(context, maya.id, { conversationId, clientId: randomUUID(), kind: "text", body });
	await getChatRow(page, "Launch team")
		.filter({ hasText: bodies.at(-1) })
		.click();
}

export async function chooseMessageAction(page: Page, text: string, action: string) {
	await longPress(getMessage(page, text).getByText(text).first());
	await getButton(page.getByRole("dialog"), action).click();
}
