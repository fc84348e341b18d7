import { createCipheriv, createHash, randomBytes, randomUUID } from "node:crypto";
import {
	insertThread,
	registerKeyFingerprint,
	updateThread,
	upsertThreadMessage,
} from "@tern/server/assistant/thread-queries";
import type { ServerContext } from "@tern/server/context";
import { addSeconds } from "@tern/server/core/clock";
import { updateUserRow } from "@tern/server/users/queries";
import { SEED_ASSISTANT_KEY } from "./assistant-key";

const { userId, encodedKey } = SEED_ASSISTANT_KEY;

const THREADS = [
	{
		topic: "Lighthouse trip",
		hoursAgo: 0.1,
		summary: "Alex and Maya visit the lighthouse on Saturday. The ferry leaves Pier 4 at 8:15.",
		user: "Plan Saturday at the lighthouse. Ferry is at 8:15.",
		assistant:
			"## Your plan for Saturday\n\nAn easy day, with time to spare:\n\n1. Meet at **Pier 4** by 7:50\n2. Walk the **cliff path**, about 5 km\n3. Picnic at the **lighthouse** at noon\n4. Take the ferry back before dark\n\nMorning ferries can fill up, so it's worth **booking a day ahead**.",
	},
	{
		topic: "Portuguese practice",
		hoursAgo: 50,
		summary: "Alex is learning everyday Portuguese to use with Inês.",
		user: "Inês signed off with “até já”. What does it mean?",
		assistant: "“Até já” means “see you soon”.\n\nFor tomorrow, say **até amanhã**.",
	},
	{
		topic: "Launch checklist",
		hoursAgo: 98,
		summary: "Alex's launch still needs screenshots, a support rota and the announcement.",
		user: "The build is signed off, but we have no screenshots, support rota or announcement. What comes first?",
		assistant:
			"Three things are still open.\n\n1. **Screenshots**, because store review waits for them\n2. **Support rota** for the first week\n3. **Announcement**, once the date is firm",
	},
	{
		topic: "Gift for Kenji",
		hoursAgo: 220,
		summary: "Kenji likes cycling and coffee. Alex is choosing his birthday gift.",
		user: "Birthday ideas for Kenji? He likes cycling and coffee.",
		assistant: "- A **hand grinder** that fits a saddle bag\n- A ride between **three roasters**, your treat",
	},
];

/** The app's ciphertext format. Its own cipher needs expo-crypto, which does not load in Node. */
function encryptText(plaintext: string, associatedData: string): string {
	const nonce = randomBytes(12);
	const cipher = createCipheriv("aes-256-gcm", Buffer.from(encodedKey, "base64"), nonce);
	cipher.setAAD(Buffer.from(associatedData));
	return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]).toString("base64");
}

export async function seedAssistantThreads({ database, clock }: ServerContext): Promise<void> {
	const keyFingerprint = createHash("sha256").update(encodedKey).digest("hex");
	await updateUserRow(database, userId, { assistantConsent: true });
	await registerKeyFingerprint(database, userId, keyFingerprint);

	for (const thread of THREADS) {
		const threadId = randomUUID();
		const time = addSeconds(clock.now(), -thread.hoursAgo * 3600);
		const context = JSON.stringify({ summary: thread.summary, summarizedCount: 2 });
		await insertThread(
			database,
			userId,
			{ id: threadId, encryptedTopic: encryptText(thread.topic, `${threadId}/topic`) },
			time,
		);
		await updateThread(database, threadId, { encryptedContext: encryptText(context, `${threadId}/context`) });
		for (const role of ["user", "assistant"] as const) {
			const id = randomUUID();
			const ciphertext = encryptText(JSON.stringify({ content: thread[role] }), `${threadId}/${id}/${role}`);
			await upsertThreadMessage(database, threadId, { id, role, ciphertext }, time);
		}
	}
}
