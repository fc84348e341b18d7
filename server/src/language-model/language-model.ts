import { createOpenAICompatible } from "@ai-sdk/openai-compatible";
import type { ReplyContentEvent, Turn } from "@tern/protocol/assistant";
import { ApiError } from "@tern/protocol/errors";
import { MAX_PROPOSALS_PER_REPLY, type Proposal } from "@tern/protocol/proposals";
import { hasVisibleCharacter } from "@tern/protocol/text";
import { APICallError, extractReasoningMiddleware, streamText, wrapLanguageModel } from "ai";
import type { ZodType } from "zod";
import type { ServerConfig } from "../config";

/** By tool name. A call is never executed: one that passes its schema becomes an event, and any other is dropped. */
export type ProposalTools = Record<string, { description: string; inputSchema: ZodType<Proposal> }>;

export interface ModelRequest {
	system: string;
	turns: Turn[];
	maxOutputTokens: number;
	tools?: ProposalTools;
}

/**
 * Every failure, including a stall, an abort and an empty reply, throws `model_failed`.
 * Its message holds no prompt or reply text, so it is safe to log.
 */
export interface LanguageModel {
	/** The prompt and the output together must fit. Some hosts truncate a longer prompt silently. */
	contextTokens: number;
	/** The first text event has visible text. Reasoning is never included. */
	streamReply(request: ModelRequest, signal?: AbortSignal): AsyncIterable<ReplyContentEvent>;
	generateText(request: ModelRequest): Promise<string>;
}

function createModelError(reason: string): ApiError {
	return new ApiError("model_failed", `model request failed with reason=${reason}`);
}

/** The SDK's errors carry the prompt, and a host's error message can quote it, so only the status is kept. */
function redactError(error: unknown): ApiError {
	if (error instanceof ApiError) return error;
	const statusCode = APICallError.isInstance(error) ? error.statusCode : undefined;
	return createModelError(statusCode ? `status_${statusCode}` : "host_error");
}

/** An adapter for any server with the OpenAI chat completions API. */
export function createLanguageModel(config: ServerConfig): LanguageModel | undefined {
	const { MODEL_BASE_URL: baseURL, MODEL_NAME: modelName, MODEL_API_KEY: apiKey } = config;
	if (!baseURL || !modelName) return undefined;
	const model = wrapLanguageModel({
		model: createOpenAICompatible({ name: "host", baseURL, apiKey }).chatModel(modelName),
		middleware: extractReasoningMiddleware({ tagName: "think" }),
	});

	async function* streamReply(request: ModelRequest, signal?: AbortSignal): AsyncGenerator<ReplyContentEvent> {
		const controller = new AbortController();
		const stallTimer = setTimeout(() => controller.abort(), config.MODEL_STALL_TIMEOUT_MS);
		let hasText = false;
		let proposalCount = 0;
		let hasFinishReason = false;
		try {
			const { fullStream } = streamText({
				model,
				system: request.system,
				messages: request.turns,
				maxOutputTokens: request.maxOutputTokens,
				tools: config.MODEL_SUPPORTS_TOOLS ? request.tools : undefined,
				maxRetries: 1,
				abortSignal: signal ? AbortSignal.any([signal, controller.signal]) : controller.signal,
				// The default handler prints the error, with the prompt, to the console.
				onError: () => {},
			});
			for await (const part of fullStream) {
				stallTimer.refresh();
				if (part.type === "error") throw part.error;
				if (part.type === "abort") throw createModelError(signal?.aborted ? "aborted" : "stalled");
				if (part.type === "finish") hasFinishReason = Boolean(part.rawFinishReason);
				// The SDK marks an invalid or unknown call as dynamic.
				if (part.type === "tool-call" && !part.dynamic && proposalCount < MAX_PROPOSALS_PER_REPLY) {
					yield { type: "proposal", proposal: part.input };
					proposalCount += 1;
				}
				if (part.type === "text-delta" && (hasText || hasVisibleCharacter(part.text))) {
					yield { type: "text", text: hasText ? part.text : part.text.trimStart() };
					hasText = true;
				}
			}
		} catch (error) {
			throw redactError(error);
		} finally {
			clearTimeout(stallTimer);
			controller.abort();
		}
		if (!hasFinishReason) throw createModelError("no_finish_reason");
		if (!hasText && proposalCount === 0) throw createModelError("empty_reply");
	}

	async function generateText(request: ModelRequest): Promise<string> {
		let text = "";
		for await (const event of streamReply(request)) if (event.type === "text") text += event.text;
		return text.trim();
	}

	return { contextTokens: config.MODEL_CONTEXT_TOKENS, streamReply, generateText };
}
