import { z } from "zod";
import type { Message, Receipt } from "./messages";
import { idSchema } from "./text";
import type { UserProfile } from "./users";

export type ConversationType = "direct" | "group" | "channel";
export type MemberRole = "owner" | "admin" | "member" | "subscriber";

/** A conversation as one member sees it. */
export interface Conversation {
	id: string;
	type: ConversationType;
	title: string | null;
	ownerId: string;
	disappearSeconds: number | null;
	createdAt: string;
	/** The other member of a direct conversation. */
	peer: UserProfile | null;
	role: MemberRole;
	muted: boolean;
	pinned: boolean;
	lastChangeId: number;
	/** A new value tells the member's devices to discard their cached messages. */
	cacheVersion: number;
	lastReadSequence: number;
	lastDeliveredSequence: number;
	unreadCount: number;
	lastMessage: Message | null;
	/** The other members' receipts. Empty in a channel. */
	receipts: Receipt[];
}

export const conversationReferenceSchema = z.object({ conversationId: idSchema });

export const createConversationSchema = z.object({
	type: z.literal("direct"),
	memberIds: z.tuple([idSchema]),
});

export const updateMembershipSchema = z.object({ muted: z.boolean(), pinned: z.boolean() }).partial();

export type ConversationReference = z.infer<typeof conversationReferenceSchema>;
export type CreateConversationInput = z.infer<typeof createConversationSchema>;
export type UpdateMembershipInput = z.infer<typeof updateMembershipSchema>;
