import { z } from "zod";
import type { AssistantUsage } from "./assistant";
import type { Call } from "./calls";
import type { ConversationReference } from "./conversations";
import type { ErrorBody } from "./errors";
import type { MediaRoomEvents, MediaRoomRequests } from "./media-rooms";
import type { MeetingEvents } from "./meetings";
import type {
	CancelSendInput,
	DeleteMessageInput,
	EditMessageInput,
	Message,
	MessageReference,
	PinMessageInput,
	SendPayload,
	StatusEvent,
	SyncMessagesInput,
	SyncPage,
	UpdateStatusInput,
} from "./messages";
import type { VotePollInput } from "./polls";
import type { SetReactionInput } from "./reactions";
import type { Presence } from "./users";

export const updatePresenceSchema = z.object({ online: z.boolean() });

/** Each client event as a function from its payload to its ack data. */
interface ClientRequests extends MediaRoomRequests {
	"message:send": (payload: SendPayload) => Message;
	"message:sync": (payload: SyncMessagesInput) => SyncPage;
	"message:status": (payload: UpdateStatusInput) => void;
	"message:edit": (payload: EditMessageInput) => void;
	"message:delete": (payload: DeleteMessageInput) => void;
	"message:cancel": (payload: CancelSendInput) => void;
	"message:pin": (payload: PinMessageInput) => void;
	"reaction:set": (payload: SetReactionInput) => void;
	"poll:vote": (payload: VotePollInput) => void;
	"poll:close": (payload: MessageReference) => void;
	typing: (payload: ConversationReference) => void;
	presence: (payload: z.infer<typeof updatePresenceSchema>) => void;
}

export interface ExpiryEvent extends ConversationReference {
	messageIds: string[];
}

export interface ServerEvents extends MediaRoomEvents, MeetingEvents {
	"call:update": (call: Call) => void;
	"message:new": (message: Message) => void;
	"message:update": (message: Message) => void;
	"message:expire": (event: ExpiryEvent) => void;
	"message:status": (event: StatusEvent) => void;
	/** The conversation changed outside its counter. Each member fetches their own view of it. */
	"conversation:update": (event: ConversationReference) => void;
	"conversation:remove": (event: ConversationReference) => void;
	/** The recipient's own account changed. */
	"user:update": () => void;
	/** The recipient's subscriptions, team or team invitations changed. */
	"billing:update": () => void;
	/** One of the recipient's tasks changed. */
	"task:update": () => void;
	/** One of the recipient's scheduled messages changed or was sent. */
	"scheduled-message:update": () => void;
	/** One of the recipient's calendar links changed or finished a sync. */
	"calendar:update": (event: { hasEventChanges: boolean }) => void;
	/** The profile of someone who shares a conversation with the recipient changed. */
	"profile:update": (event: { userId: string }) => void;
	typing: (event: ConversationReference & { userId: string }) => void;
	presence: (presence: Presence) => void;
	/** Another of the recipient's devices changed a Juno thread or replaced the key. */
	"assistant:update": () => void;
	"assistant:usage": (usage: AssistantUsage) => void;
	/** The socket's access token expired. The server disconnects it unless the ack carries a valid one. */
	"auth:renew": (sendAck: (accessToken: string) => void) => void;
}

export type Ack<Data> = { ok: true; data: Data } | { ok: false; error: ErrorBody };

export type ClientEventName = keyof ClientRequests;
export type EventPayload<Name extends ClientEventName> = Parameters<ClientRequests[Name]>[0];
export type AckData<Name extends ClientEventName> = ReturnType<ClientRequests[Name]>;

/** The loose shape that Socket.IO sees. `handleEvent` and `sendRequest` apply the exact types. */
export type ClientEvents = Record<ClientEventName, (payload: unknown, sendAck: (ack: Ack<unknown>) => void) => void>;
