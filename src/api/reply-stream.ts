import type { ReplyEvent, ReplyRequest } from "@tern/protocol/assistant";
import { ApiError, hasErrorCode } from "@tern/protocol/errors";
import { debounce } from "es-toolkit/function/debounce";
import { createParser } from "eventsource-parser";
import { fetch } from "expo/fetch";
import type { AppClient } from "@/src/client";

/** Detects a dead connection. The server reports a stalled model host sooner. */
const IDLE_TIMEOUT_MS = 90_000;

/** Uses expo/fetch, because axios runs on XMLHttpRequest, which has no response stream. */
async function openReplyStream(
	{ services, tokens }: AppClient,
	request: ReplyRequest,
	signal: AbortSignal,
): Promise<ReadableStream<Uint8Array>> {
	async function postRequest(accessToken: string): Promise<ReadableStream<Uint8Array>> {
		const response = await fetch(`${services.apiUrl}/assistant/reply`, {
			method: "POST",
			headers: {
				Accept: "text/event-stream",
				"Content-Type": "application/json",
				Authorization: `Bearer ${accessToken}`,
			},
			body: JSON.stringify(request),
			signal,
		});
		if (response.ok && response.body) return response.body;
		throw ApiError.fromBody((await response.json()).error);
	}

	const accessToken = tokens.getAccessToken();
	try {
		return await postRequest(accessToken);
	} catch (error) {
		if (!hasErrorCode(error, "unauthenticated")) throw error;
		return postRequest(await tokens.replaceAccessToken(accessToken));
	}
}

/** Resolves after the `done` event or when `signal` aborts. Any other ending rejects with an `ApiError`. */
export async function streamReplyEvents(
	client: AppClient,
	request: ReplyRequest,
	signal: AbortSignal,
	onEvent: (event: ReplyEvent) => void,
): Promise<void> {
	const idleController = new AbortController();
	const restartIdleTimer = debounce(() => idleController.abort(), IDLE_TIMEOUT_MS);
	const decoder = new TextDecoder();
	let isComplete = false;
	const parser = createParser({
		onEvent({ data }) {
			const event: ReplyEvent = JSON.parse(data);
			if (event.type === "error") throw ApiError.fromBody(event.error);
			isComplete = event.type === "done";
			onEvent(event);
		},
	});

	try {
		restartIdleTimer();
		const reader = (
			await openReplyStream(client, request, AbortSignal.any([signal, idleController.signal]))
		).getReader();
		for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
			restartIdleTimer();
			parser.feed(decoder.decode(chunk.value, { stream: true }));
		}
	} catch (error) {
		if (error instanceof ApiError) throw error;
	} finally {
		restartIdleTimer.cancel();
	}
	if (!isComplete && !signal.aborted) throw new ApiError("network_error", 'reply stream ended before type="done"');
}
