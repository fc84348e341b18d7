import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { type WebSocket, WebSocketServer } from "ws";
import type { FakeServer } from "./fake-server";

const API_SECRET = "fake-janus-secret";
const SDP = "v=0\r\n";

interface RequestedStream {
	feed: string;
	mid: string;
	substream?: number;
}

interface RequestBody {
	request: string;
	room: string;
	id: string;
	record?: boolean;
	mid: string;
	mute?: boolean;
	ptype?: "publisher" | "subscriber";
	streams?: RequestedStream[];
	subscribe?: RequestedStream[];
	unsubscribe?: { sub_mid: string }[];
}

interface SubscribedStream {
	mid: string;
	feed_id: string;
	feed_mid: string;
	substream?: number;
}

interface Handle {
	id: number;
	socket: WebSocket;
	roomId?: string;
	feedId?: string;
	isPublishing?: boolean;
	mutedMids: Set<string>;
	streams: SubscribedStream[];
}

interface PluginResponse {
	data: object;
	jsep?: { type: string; sdp: string };
}

export interface FakeJanus extends FakeServer {
	hasRoom(roomId: string): boolean;
	isRecording(roomId: string): boolean;
	listFeedIds(roomId: string): string[];
	listMutedMids(feedId: string): string[];
	/** What all of the room's subscribers receive. */
	listStreams(roomId: string): SubscribedStream[];
	setTalking(feedId: string, isTalking: boolean): void;
	/** Drops every connection and forgets every room. */
	restart(): void;
}

/** Speaks the signalling of Janus VideoRoom and carries no media. */
export async function startFakeJanus(): Promise<FakeJanus> {
	const recordingDirectory = await mkdtemp(join(tmpdir(), "tern-recordings-"));
	const server = new WebSocketServer({ host: "127.0.0.1", port: 0 });
	const roomIds = new Set<string>();
	const recordedRoomIds = new Set<string>();
	let handles: Handle[] = [];
	let nextId = 1;

	const listHandles = (roomId?: string): Handle[] => handles.filter((handle) => handle.roomId === roomId);
	const listPublishers = (roomId?: string): Handle[] => listHandles(roomId).filter(({ feedId }) => feedId);

	function sendEvent({ socket, id }: Handle, data: object): void {
		socket.send(JSON.stringify({ janus: "event", sender: id, plugindata: { data } }));
	}

	function updateStreams(handle: Handle, { subscribe = [], unsubscribe = [] }: Partial<RequestBody>): PluginResponse {
		const publishers = listPublishers(handle.roomId).filter(({ isPublishing }) => isPublishing);
		if (!subscribe.every(({ feed }) => publishers.some(({ feedId }) => feedId === feed)))
			return { data: { error_code: 428 } };
		handle.streams = [
			...handle.streams.filter(({ mid }) => !unsubscribe.some(({ sub_mid }) => sub_mid === mid)),
			...subscribe.map(({ feed, mid, substream }) => ({ mid: `${nextId++}`, feed_id: feed, feed_mid: mid, substream })),
		];
		return { data: { streams: handle.streams }, jsep: { type: "offer", sdp: SDP } };
	}

	function configureHandle(handle: Handle, { streams = [] }: RequestBody): PluginResponse {
		if (handle.feedId) {
			handle.isPublishing = true;
			handle.socket.send(JSON.stringify({ janus: "webrtcup", sender: handle.id }));
			return { data: {}, jsep: { type: "answer", sdp: SDP } };
		}
		for (const stream of handle.streams)
			stream.substream = streams.find(({ mid }) => mid === stream.mid)?.substream ?? stream.substream;
		return { data: {} };
	}

	function handlePluginRequest(handle: Handle, body: RequestBody): PluginResponse {
		if (body.room && body.request !== "create" && !roomIds.has(body.room)) return { data: { error_code: 426 } };
		const publishers = listPublishers(body.room);
		switch (body.request) {
			case "create":
				if (roomIds.has(body.room)) return { data: { error_code: 427 } };
				roomIds.add(body.room);
				return { data: {} };
			case "destroy":
				roomIds.delete(body.room);
				for (const publisher of publishers) sendEvent(publisher, { videoroom: "destroyed" });
				return { data: {} };
			case "enable_recording":
				if (body.record) recordedRoomIds.add(body.room);
				else recordedRoomIds.delete(body.room);
				return { data: {} };
			case "kick": {
				const publisher = publishers.find(({ feedId }) => feedId === body.id);
				if (publisher) sendEvent(publisher, { videoroom: "event", leaving: "ok", reason: "kicked" });
				return { data: publisher ? {} : { error_code: 428 } };
			}
			case "moderate": {
				const publisher = publishers.find(({ feedId, isPublishing }) => isPublishing && feedId === body.id);
				if (body.mute) publisher?.mutedMids.add(body.mid);
				else publisher?.mutedMids.delete(body.mid);
				return { data: publisher ? {} : { error_code: 428 } };
			}
			case "listparticipants":
				return {
					data: { participants: publishers.map((entry) => ({ id: entry.feedId, publisher: entry.isPublishing })) },
				};
			case "join":
				handle.roomId = body.room;
				if (body.ptype === "subscriber") return updateStreams(handle, { subscribe: body.streams });
				handle.feedId = body.id;
				return { data: { private_id: handle.id } };
			case "update":
				return updateStreams(handle, body);
			case "configure":
				return configureHandle(handle, body);
			case "start":
				return { data: {} };
			default:
				return { data: { error_code: 423 } };
		}
	}

	server.on("connection", (socket) => {
		socket.on("close", () => {
			handles = handles.filter((handle) => handle.socket !== socket);
		});
		socket.on("message", (json) => {
			const { janus, transaction, apisecret, handle_id: handleId, body } = JSON.parse(String(json));
			const sendResponse = (response: object): void => socket.send(JSON.stringify({ transaction, ...response }));
			if (apisecret !== API_SECRET) return sendResponse({ janus: "error", error: { code: 403 } });
			if (janus === "create" || janus === "attach") {
				const id = nextId++;
				if (janus === "attach") handles.push({ id, socket, mutedMids: new Set(), streams: [] });
				return sendResponse({ janus: "success", data: { id } });
			}
			sendResponse({ janus: "ack" });
			const handle = handles.find(({ id }) => id === handleId);
			if (!handle) return;
			const { data, jsep } = handlePluginRequest(handle, body);
			sendResponse({ janus: "event", sender: handleId, plugindata: { data }, jsep });
		});
	});
	await once(server, "listening");

	function dropState(): void {
		roomIds.clear();
		recordedRoomIds.clear();
		for (const socket of server.clients) socket.terminate();
	}

	return {
		environment: {
			JANUS_URLS: `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
			JANUS_API_SECRET: API_SECRET,
			RECORDING_DIRECTORY: recordingDirectory,
		},
		overrideVariable: "JANUS_URLS",
		hasRoom: (roomId) => roomIds.has(roomId),
		isRecording: (roomId) => recordedRoomIds.has(roomId),
		listFeedIds: (roomId) => listHandles(roomId).flatMap(({ feedId }) => feedId ?? []),
		listMutedMids: (feedId) => [...(handles.find((handle) => handle.feedId === feedId)?.mutedMids ?? [])],
		listStreams: (roomId) => listHandles(roomId).flatMap(({ streams }) => streams),
		setTalking(feedId, isTalking) {
			const roomId = handles.find((handle) => handle.feedId === feedId)?.roomId;
			for (const publisher of listPublishers(roomId))
				sendEvent(publisher, { videoroom: isTalking ? "talking" : "stopped-talking", id: feedId });
		},
		restart: dropState,
		async stop() {
			dropState();
			server.close();
			await rm(recordingDirectory, { recursive: true, force: true });
		},
	};
}
