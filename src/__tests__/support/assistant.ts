import { updateAccount } from "@/src/actions/account";
import { createSignedInDevice } from "./test-client";

export async function createConsentingDevice(server) {
	const device = await createSignedInDevice(server);
	await updateAccount(device.client, { assistantConsent: true });
	return device;
}

export function enqueueModelResponse(server, response) {
	return server.callMethod("fakes.modelHost.enqueueResponse", response);
}

/** The whole prompt of the latest model request whose last turn ends with `question`. */
export async function findPrompt(server, question) {
	const requests = await server.callMethod("fakes.modelHost.listRequests");
	const { messages } = requests.findLast((request) => request.messages.at(-1).content.endsWith(question));
	return messages.map(({ content }) => content).join("\n");
}
