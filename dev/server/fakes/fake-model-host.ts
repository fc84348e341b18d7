import { setImmediate, setTimeout } from "node:timers/promises";
import express, { type Response } from "express";
import { listenOnLoopback } from "../listen";
import { composePlanningReply, type ToolCall } from "./fake-model-planning";
import { type ChatMessage, composeFakeReply } from "./fake-model-replies";
import type { FakeServer } from "./fake-server";

const API_KEY = "fake-model-key";
const MODEL_NAME = "stand-in";
const CONTEXT_TOKENS = 8_192;
const BYTES_PER_TOKEN = 4;

type ModelFault =
	/** HTTP 400 with an error message that quotes the prompt. */
	| "rejection"
	/** HTTP 503, as llama.cpp answers while it loads. */
	| "loading"
	| "stall"
	| "stall_after_text"
	/** An error frame, then the end of the response, as llama.cpp does. */
	| "error_frame"
	/** An error frame, then `[DONE]`, as Ollama and vLLM do. */
	| "error_frame_then_done"
	| "cut_connection"
	| "no_finish_reason"
	| "empty"
	| "reasoning_only";

interface ScriptedResponse {
	text?: string;
	toolCalls?: ToolCall[];
	fault?: ModelFault;
}

interface CompletionRequest {
	model: string;
	messages: ChatMessage[];
	max_tokens?: number;
	tools?: object[];
}

/** A stand-in for an OpenAI-compatible server. It serves streamed chat completions. */
export interface FakeModelHost extends FakeServer {
	firstTokenDelayMs: number;
	tokenDelayMs: number;
	/** Scripts the next request that has no script yet. */
	enqueueResponse(response: ScriptedResponse): void;
	listRequests(): CompletionRequest[];
	countOpenResponses(): number;
}

function sendError(response: Response, code: number, type: string, message: string): void {
	response.status(code).json({ error: { code, type, message } });
}

/** Writes the frame in two parts, split inside its first multi-byte character if it has one. */
async function writeFrame(response: Response, data: object): Promise<void> {
	const frame = Buffer.from(`data: ${JSON.stringify(data)}\n\n`);
	const splitIndex = frame.findIndex((byte) => byte > 0x7f) + 1 || Math.floor(frame.length / 2);
	response.write(frame.subarray(0, splitIndex));
	await setImmediate();
	response.write(frame.subarray(splitIndex));
}

function writeChunk(response: Response, fields: object): Promise<void> {
	return writeFrame(response, {
		id: "chatcmpl-1",
		object: "chat.completion.chunk",
		created: 1,
		model: MODEL_NAME,
		...fields,
	});
}

function writeDelta(response: Response, delta: object, finishReason: string | null = null): Promise<void> {
	return writeChunk(response, { choices: [{ index: 0, delta, finish_reason: finishReason }] });
}

/** The name comes in one chunk and the arguments in the next. */
async function writeToolCall(response: Response, { name, input }: ToolCall, index: number): Promise<void> {
	await writeDelta(response, {
		tool_calls: [{ index, id: `call_${index}`, type: "function", function: { name, arguments: "" } }],
	});
	await writeDelta(response, { tool_calls: [{ index, function: { arguments: JSON.stringify(input) } }] });
}

async function endStream(response: Response, { text, toolCalls, fault }: ScriptedResponse): Promise<void> {
	switch (fault) {
		case "stall":
		case "stall_after_text":
			break;
		case "cut_connection":
			response.socket?.end();
			break;
		case "no_finish_reason":
			response.end();
			break;
		case "error_frame":
		case "error_frame_then_done":
			await writeFrame(response, { error: { code: 500, type: "server_error", message: `Failed after: ${text}` } });
			response.end(fault === "error_frame" ? "" : "data: [DONE]\n\n");
			break;
		default:
			await writeDelta(response, {}, toolCalls ? "tool_calls" : "stop");
			await writeChunk(response, { choices: [], usage: { prompt_tokens: 1, completion_tokens: 1, total_tokens: 2 } });
			response.end("data: [DONE]\n\n");
	}
}

export async function startFakeModelHost(): Promise<FakeModelHost> {
	const requests: CompletionRequest[] = [];
	const scriptedResponses: ScriptedResponse[] = [];
	const openResponses = new Set<Response>();

	async function streamCompletion(response: Response, script: ScriptedResponse): Promise<void> {
		const { text = "", toolCalls = [], fault } = script;
		openResponses.add(response.once("close", () => openResponses.delete(response)));
		response.type("text/event-stream").write(": keep-alive\n\n");
		await writeDelta(response, { role: "assistant", content: null });
		await setTimeout(fake.firstTokenDelayMs);
		const words = fault === "empty" || fault === "stall" ? [] : text.split(/(?<=\s)/);
		for (const word of words) {
			if (response.closed) return;
			await writeDelta(response, fault === "reasoning_only" ? { reasoning_content: word } : { content: word });
			await setTimeout(fake.tokenDelayMs);
		}
		for (const [index, toolCall] of toolCalls.entries()) await writeToolCall(response, toolCall, index);
		await endStream(response, script);
	}

	const app = express().post("/v1/chat/completions", express.json({ limit: "10mb" }), (request, response) => {
		if (request.get("Authorization") !== `Bearer ${API_KEY}`) {
			return sendError(response, 401, "authentication_error", "Invalid API Key");
		}
		const body: CompletionRequest = request.body;
		requests.push(body);
		const prompt = body.messages.map(({ content }) => content).join("\n");
		if (Buffer.byteLength(prompt) / BYTES_PER_TOKEN > CONTEXT_TOKENS) {
			return sendError(response, 400, "exceed_context_size_error", "The request exceeds the available context size");
		}
		const script: ScriptedResponse =
			scriptedResponses.shift() ?? composePlanningReply(body.messages, Boolean(body.tools)) ?? {};
		const { text = composeFakeReply(body.messages), fault } = script;
		if (fault === "rejection") return sendError(response, 400, "invalid_request_error", `Cannot process: ${prompt}`);
		if (fault === "loading")
			return sendError(response.set("Retry-After", "0"), 503, "unavailable_error", "Loading model");
		return streamCompletion(response, { ...script, text });
	});
	const server = await listenOnLoopback(app);

	const fake: FakeModelHost = {
		environment: {
			MODEL_BASE_URL: `${server.url}/v1`,
			MODEL_NAME,
			MODEL_API_KEY: API_KEY,
			MODEL_CONTEXT_TOKENS: String(CONTEXT_TOKENS),
		},
		overrideVariable: "MODEL_BASE_URL",
		firstTokenDelayMs: 0,
		tokenDelayMs: 15,
		enqueueResponse: (response) => void scriptedResponses.push(response),
		listRequests: () => requests,
		countOpenResponses: () => openResponses.size,
		stop: server.stop,
	};
	return fake;
}
