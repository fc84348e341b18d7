import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { WebSocket } from "ws";

const REQUEST_TIMEOUT_MS = 5_000;
/** Janus ends a session that is silent for 60 s. */
const KEEPALIVE_INTERVAL_MS = 20_000;

export const JANUS_ERROR_CODES = { noSuchRoom: 426, roomExists: 427, noSuchFeed: 428 };

/** A request that Janus received and refused. */
export class JanusError extends Error {
	override readonly name = "JanusError";
	readonly code: number;

	constructor(code: number, reason = "") {
		super(`Janus refused the request with code=${code}: ${reason}`);
		this.code = code;
	}
}

/** Returns a rejection handler that swallows the Janus errors `codes` and rethrows any other error. */
export function ignoreJanusErrors(...codes: number[]): (error: unknown) => undefined {
	return (error) => {
		if (!(error instanceof JanusError && codes.includes(error.code))) throw error;
	};
}

interface Jsep {
	type: "offer" | "answer";
	sdp: string;
	/** The order of the simulcast layers in `sdp`: low, medium, high. */
	rid_order?: "lmh";
}

/** The fields of VideoRoom's responses and events that this server reads. */
interface VideoRoomData {
	videoroom?: string;
	id?: string;
	private_id?: number;
	leaving?: string;
	streams?: { mid: string; feed_id?: string; feed_mid?: string }[];
	participants?: { id: string; publisher: boolean }[];
	error_code?: number;
	error?: string;
}

export interface JanusMessage {
	janus: string;
	transaction?: string;
	sender?: number;
	data?: { id: number };
	error?: { code: number; reason: string };
	plugindata?: { data: VideoRoomData };
	jsep?: Jsep;
}

export type VideoRoomResponse = VideoRoomData & { sdp?: string };

/** A VideoRoom plugin handle. It carries at most one peer connection. */
export interface JanusHandle {
	sendMessage(body: { request: string; [field: string]: unknown }, jsep?: Jsep): Promise<VideoRoomResponse>;
}

export interface JanusSession {
	attachHandle(onEvent?: (message: JanusMessage) => void): Promise<JanusHandle>;
	/** Fires once, whichever side closed the session. */
	onClose(listener: () => void): void;
	close(): void;
}

/** Opens a session on its own WebSocket. Janus releases a session's handles when its socket closes. */
export async function openJanusSession(url: string, apiSecret: string): Promise<JanusSession> {
	const socket = new WebSocket(url, "janus-protocol", { handshakeTimeout: REQUEST_TIMEOUT_MS });
	const responseListeners = new Map<string | undefined, (message: JanusMessage | Error) => void>();
	const eventListeners = new Map<number | undefined, (message: JanusMessage) => void>();
	let sessionId: number | undefined;

	socket.on("message", (json) => {
		const message: JanusMessage = JSON.parse(String(json));
		(responseListeners.get(message.transaction) ?? eventListeners.get(message.sender))?.(message);
	});
	// "close" follows every "error".
	socket.on("error", () => {});
	socket.on("close", () => {
		for (const listener of responseListeners.values()) listener(new Error("The Janus connection closed"));
	});

	function sendRequest(janus: string, fields: object = {}): Promise<JanusMessage> {
		const transaction = randomUUID();
		const timer = setTimeout(() => socket.terminate(), REQUEST_TIMEOUT_MS);
		return new Promise<JanusMessage>((resolve, reject) => {
			responseListeners.set(transaction, (response) => {
				if (response instanceof Error) reject(response);
				else if (response.error) reject(new JanusError(response.error.code, response.error.reason));
				// An asynchronous plugin request is acknowledged first and answered later.
				else if (response.janus !== "ack" || janus !== "message") resolve(response);
			});
			const request = { janus, transaction, apisecret: apiSecret, session_id: sessionId, ...fields };
			socket.send(JSON.stringify(request), (error) => error && reject(error));
		}).finally(() => {
			clearTimeout(timer);
			responseListeners.delete(transaction);
		});
	}

	async function attachHandle(onEvent?: (message: JanusMessage) => void): Promise<JanusHandle> {
		const handleId = (await sendRequest("attach", { plugin: "janus.plugin.videoroom" })).data?.id;
		if (onEvent) eventListeners.set(handleId, onEvent);
		return {
			async sendMessage(body, jsep) {
				const response = await sendRequest("message", { handle_id: handleId, body, jsep });
				const data = response.plugindata?.data;
				if (data?.error_code) throw new JanusError(data.error_code, data.error);
				return { ...data, sdp: response.jsep?.sdp };
			},
		};
	}

	try {
		await once(socket, "open");
		sessionId = (await sendRequest("create")).data?.id;
	} catch (error) {
		socket.terminate();
		throw error;
	}
	const keepaliveTimer = setInterval(
		() => sendRequest("keepalive").catch(() => socket.terminate()),
		KEEPALIVE_INTERVAL_MS,
	);
	socket.on("close", () => clearInterval(keepaliveTimer));

	return { attachHandle, onClose: (listener) => socket.once("close", listener), close: () => socket.terminate() };
}
