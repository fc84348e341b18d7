import { openDirectConversation } from "@/src/actions/conversations";
import { sendTextMessage } from "@/src/actions/messages";
import { createSignedInDevice, sendTexts, waitForCachedBodies } from "../support/test-client";
import { setUpServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const deployment = setUpServer({}, "dev/scripts/serve-test-deployment.mts");

/** Ana is on the first process and Ben on the second. Both have Ana's message "0". */
async function createSplitChat() {
	const ana = await createSignedInDevice(deployment);
	const ben = await createSignedInDevice({ url: await deployment.callMethod("getSecondServerUrl") });
	const conversationId = await openDirectConversation(ana.client, ben.client.userId);
	await sendTextMessage(ana.client, conversationId, "0");
	await waitForCachedBodies(ben, conversationId, ["0"]);
	return { ana, ben, conversationId };
}

describe("the app on two server processes", () => {
	it("gets a message that was sent while Redis was down", async () => {
		const { ana, ben, conversationId } = await createSplitChat();
		await deployment.callMethod("redis.kill");
		await sendTexts(ana, conversationId, ["1"]);
		await deployment.callMethod("redis.start");
		await waitForCachedBodies(ben, conversationId, ["0", "1"]);
	});

	it("sends a message that was written while PostgreSQL was down", async () => {
		const { ana, ben, conversationId } = await createSplitChat();
		await deployment.callMethod("postgres.kill");
		await sendTextMessage(ana.client, conversationId, "1");
		await deployment.callMethod("postgres.start");
		await waitForCachedBodies(ben, conversationId, ["0", "1"]);
	});

	it("shows the user of a crashed process as offline", async () => {
		const { ana, ben } = await createSplitChat();
		const getPresence = () => ben.client.stores.presences.get(ana.client.userId);
		await waitUntil(() => expect(getPresence().online).toBe(true));
		await deployment.callMethod("servers.0.kill");
		await waitUntil(() => expect(getPresence().online).toBe(false));
		await deployment.callMethod("servers.0.start");
	});
});
