import { type ConversationType, canManageConversation, isAdminRole, type MemberRole } from "./conversations";
import type { Message, MessageKind } from "./messages";

export const MAX_PINNED_MESSAGES = 20;
/** How long a sender may edit a message or delete it for everyone. */
export const SENDER_WINDOW_HOURS = 48;

const EDITABLE_KINDS: MessageKind[] = ["text", "image", "video", "file"];

/** The member who acts on a message, and when. */
export interface MessageActor {
	userId: string;
	role: MemberRole;
	conversationType: ConversationType;
	nowMs: number;
}

function isSenderWithinWindow({ userId, nowMs }: MessageActor, { senderId, createdAt }: Message): boolean {
	return senderId === userId && nowMs - Date.parse(createdAt) <= SENDER_WINDOW_HOURS * 3_600_000;
}

/** False for deleted and system messages, which allow no action but "delete for me". */
export function hasUserContent({ kind, deleted }: Message): boolean {
	return kind !== "system" && !deleted;
}

export function canForwardMessage(message: Message): boolean {
	return hasUserContent(message) && !message.expiresAt;
}

export function canEditMessage(actor: MessageActor, message: Message): boolean {
	const isEditable = EDITABLE_KINDS.includes(message.kind) && !message.forwardedFromId;
	return isEditable && actor.role !== "subscriber" && isSenderWithinWindow(actor, message);
}

export function canDeleteForEveryone(actor: MessageActor, message: Message): boolean {
	return isAdminRole(actor.role) || isSenderWithinWindow(actor, message);
}

export function canPinMessages(actor: MessageActor): boolean {
	return canManageConversation({ type: actor.conversationType, role: actor.role });
}

export function canClosePoll(actor: MessageActor, { senderId }: Message): boolean {
	return senderId === actor.userId || isAdminRole(actor.role);
}
