import type { UpdateMembershipInput } from "@tern/protocol/conversations";
import type { ErrorCode } from "@tern/protocol/errors";
import type { EventPayload } from "@tern/protocol/events";
import type { Media } from "@tern/protocol/media";
import type { SendMessageInput } from "@tern/protocol/messages";

export type Appearance = "system" | "light" | "dark";
export type ConnectionStatus = "connecting" | "online" | "offline";
export type SessionEndReason = "signed_out" | "revoked" | "deleted";

export interface OutboxItem {
	clientId: string;
	payload: SendMessageInput;
	/** The attachment. Unless it is forwarded, its id is `clientId` and its file is in the queue directory. */
	media?: Media;
	/** The resumable upload of `media`, once one has started. */
	uploadPath?: string;
	/** Send order, independent of the device clock. */
	queueIndex: number;
	status: "pending" | "failed";
	attempts: number;
	nextTryAtMs: number;
	/** The cause of the latest failure. */
	errorCode?: ErrorCode;
	createdAt: string;
}

type ChangeEventName = "message:edit" | "message:delete" | "message:pin" | "reaction:set" | "poll:vote" | "poll:close";

/** A request that changes a message which the server has stored. */
export type MessageChange = {
	[Name in ChangeEventName]: { event: Name; payload: EventPayload<Name> };
}[ChangeEventName] & {
	/** Set for an edit and for "delete for me", whose rollbacks need it. */
	conversationId?: string;
	/** Set for an edit of a disappearing message, whose text must not outlast the message. */
	expiresAt?: string | null;
};

/** Screens draw it over the stored message, so deleting the record rolls the change back. */
export type PendingChange = MessageChange & {
	id: string;
	/** Send order, shared with outbox items. */
	queueIndex: number;
	attempts?: number;
	/** Set once the change has failed. It stays only until the user has been told. */
	failureCode?: ErrorCode;
	createdAt: string;
};

/** An outbox item that the user deleted. The server may have stored it all the same. */
export interface CancelledSend {
	clientId: string;
	/** Null until the server acknowledges the cancellation. */
	acknowledgedAtMs: number | null;
}

/** A pin or mute of a conversation that the server has not acknowledged. */
export interface PendingMembershipUpdate {
	conversationId: string;
	changes: UpdateMembershipInput;
}

/** A read receipt that the server has not acknowledged. */
export interface PendingRead {
	conversationId: string;
	messageId: string;
	sequence: number;
}
