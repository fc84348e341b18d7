import { updateAccount } from "@/src/actions/account";
import { askQuestion } from "@/src/actions/assistant-replies";
import { createSignedInDevice } from "./test-client";

export async function createConsentingDevice(server) {
	const device = await createSignedInDevice(server);
	await updateAccount(device.client, { assistantConsent: true });
	return device;
}

export function enqueueModelResponse(server, response) {
	return server.callMethod("fakes.modelHost.enqueueResponse", response);
}

/** The server stores the question, and the device's request fails. */
export async function askWithLostResponse({ client }, threadId, question) {
	const { post } = client.api;
	const postSpy = jest.spyOn(client.api, "post").mockImplementation(async (path, ...options) => {
		const response = await post(path, ...options);
		if (path.startsWith("/assistant/threads")) throw new Error("response lost");
		return response;
	});
	await expect(askQuestion(client, threadId, question)).rejects.toThrow("response lost");
	postSpy.mockRestore();
}

/** The whole prompt of the latest model request whose last turn ends with `question`. */
export async function findPrompt(server, question) {
	const requests = await server.callMethod("fakes.modelHost.listRequests");
	const { messages } = requests.findLast((request) => request.messages.at(-1).content.endsWith(question));
	return messages.map(({ content }) => content).join("\n");
}
