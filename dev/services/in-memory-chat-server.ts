import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { ErrorBody } from "@tern/protocol/errors";
import type { SendMessageInput } from "@tern/protocol/messages";
import { Server } from "socket.io";

/** `loseAck` stores the message and closes the connection; `disconnect` closes it first; an error refuses it. */
type SendFault = "loseAck" | "disconnect" | ErrorBody;

type StoredMessage = SendMessageInput & {
	id: string;
	senderId: string;
	sequence: number;
	changeId: number;
	status: "sent";
	createdAt: string;
};

interface InMemoryChatServer {
	url: string;
	messages: StoredMessage[];
	/** Every `message:send` payload, in arrival order. */
	sendAttempts: SendMessageInput[];
	chooseFault(payload: SendMessageInput): SendFault | undefined;
	stop(): Promise<void>;
}

/** A Socket.IO server for one user, without a database, whose sends fail on demand. It answers every HTTP request with 503. */
export async function startInMemoryChatServer(senderId: string): Promise<InMemoryChatServer> {
	const httpServer = createServer((_request, response) => response.writeHead(503).end()).listen(0, "127.0.0.1");
	await once(httpServer, "listening");
	const io = new Server(httpServer, { transports: ["websocket"], serveClient: false });
	const server: InMemoryChatServer = {
		url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
		messages: [],
		sendAttempts: [],
		chooseFault: () => undefined,
		stop: () => io.close(),
	};

	function listMessages(conversationId: string): StoredMessage[] {
		return server.messages.filter((message) => message.conversationId === conversationId);
	}

	function storeMessage(payload: SendMessageInput): StoredMessage {
		const existingMessage = server.messages.find((message) => message.clientId === payload.clientId);
		if (existingMessage) return existingMessage;
		const sequence = listMessages(payload.conversationId).length + 1;
		const message: StoredMessage = {
			...payload,
			id: randomUUID(),
			senderId,
			sequence,
			changeId: sequence,
			status: "sent",
			createdAt: new Date().toISOString(),
		};
		server.messages.push(message);
		return message;
	}

	io.on("connection", (socket) => {
		socket.on("message:send", (payload, sendAck) => {
			server.sendAttempts.push(payload);
			const fault = server.chooseFault(payload);
			if (typeof fault === "object") return sendAck({ ok: false, error: fault });
			if (fault === "disconnect") return socket.conn.close();
			const message = storeMessage(payload);
			socket.broadcast.emit("message:new", message);
			return fault === "loseAck" ? socket.conn.close() : sendAck({ ok: true, data: message });
		});
		socket.on("message:sync", ({ conversationId, lastSeenId }, sendAck) => {
			const messages = listMessages(conversationId);
			sendAck({
				ok: true,
				data: { messages: messages.slice(lastSeenId), nextChangeId: messages.length, hasMore: false },
			});
		});
		for (const eventName of ["message:status", "message:cancel", "reaction:set", "poll:vote", "typing", "presence"]) {
			socket.on(eventName, (_payload, sendAck) => sendAck?.({ ok: true }));
		}
	});
	return server;
}
