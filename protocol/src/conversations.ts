import { z } from "zod";
import type { Message, Receipt } from "./messages";
import { createNameSchema, createTextSchema, idSchema } from "./text";
import type { UserProfile } from "./users";

export const MAX_GROUP_MEMBERS = 1_000;
export const MAX_CONVERSATION_TITLE_LENGTH = 200;
export const MAX_CONVERSATION_DESCRIPTION_LENGTH = 500;
/** 1, 7 and 30 days. */
export const DISAPPEAR_SECONDS_OPTIONS = [86_400, 604_800, 2_592_000];

export type ConversationType = "direct" | "group" | "channel";
export type MemberRole = "owner" | "admin" | "member" | "subscriber";

/** A conversation as one member sees it. */
export interface Conversation {
	id: string;
	type: ConversationType;
	title: string | null;
	description: string;
	avatarUrl: string | null;
	ownerId: string;
	memberCount: number;
	disappearSeconds: number | null;
	createdAt: string;
	/** The other member of a direct conversation. */
	peer: UserProfile | null;
	/** Whether the member has blocked `peer`. A block in the other direction is not revealed here. */
	isPeerBlocked: boolean;
	role: MemberRole;
	muted: boolean;
	pinned: boolean;
	lastChangeId: number;
	/** A new value tells the member's devices to discard their cached messages. */
	cacheVersion: number;
	lastReadSequence: number;
	lastDeliveredSequence: number;
	/** The server stops counting at 1,000. */
	unreadCount: number;
	/** Whether an unread group message mentions the member. */
	hasUnreadMention: boolean;
	lastMessage: Message | null;
	/** The other members' receipts. Empty in a channel, and in a group until the member posts. */
	receipts: Receipt[];
}

export const conversationReferenceSchema = z.object({ conversationId: idSchema });

export const memberIdsSchema = z.array(idSchema).max(MAX_GROUP_MEMBERS);

export const groupDetailsSchema = z.object({
	title: createNameSchema(MAX_CONVERSATION_TITLE_LENGTH),
	description: createTextSchema(MAX_CONVERSATION_DESCRIPTION_LENGTH),
});

const createGroupSchema = groupDetailsSchema.partial({ description: true }).extend({
	type: z.enum(["group", "channel"]),
	memberIds: memberIdsSchema.default([]),
});

export const createConversationSchema = z.discriminatedUnion("type", [
	z.object({ type: z.literal("direct"), memberIds: z.tuple([idSchema]) }),
	createGroupSchema,
]);

export const updateConversationSchema = groupDetailsSchema
	.extend({ disappearSeconds: z.literal(DISAPPEAR_SECONDS_OPTIONS).nullable() })
	.partial();

export const updateMembershipSchema = z.object({ muted: z.boolean(), pinned: z.boolean() }).partial();

export type ConversationReference = z.infer<typeof conversationReferenceSchema>;
export type CreateConversationInput = z.infer<typeof createConversationSchema>;
export type CreateGroupInput = z.infer<typeof createGroupSchema>;
export type GroupDetails = z.infer<typeof groupDetailsSchema>;
export type UpdateConversationInput = z.infer<typeof updateConversationSchema>;
export type UpdateMembershipInput = z.infer<typeof updateMembershipSchema>;

/** The owner has every right that an admin has. */
export function isAdminRole(role: MemberRole): boolean {
	return role === "owner" || role === "admin";
}

/** The role of someone who is not an admin. */
export function getDefaultRole(type: ConversationType): MemberRole {
	return type === "channel" ? "subscriber" : "member";
}

/** Whether a member may change what everyone in the conversation shares, such as its timer and pins. */
export function canManageConversation({ type, role }: Pick<Conversation, "type" | "role">): boolean {
	return type === "direct" || isAdminRole(role);
}
