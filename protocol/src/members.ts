import { z } from "zod";
import { type MemberRole, memberIdsSchema } from "./conversations";
import { createTextSchema } from "./text";
import type { UserProfile } from "./users";

export interface Member extends UserProfile {
	role: MemberRole;
}

/** `code` is null while the conversation has no link. */
export interface InviteLink {
	code: string | null;
}

/** What the holder of an invite link may know before joining. */
export interface InvitePreview {
	conversationId: string;
	type: "group" | "channel";
	title: string;
	description: string;
	memberCount: number;
}

export const listMembersSchema = z.object({ query: createTextSchema(200).default("") });

export const addMembersSchema = z.object({ memberIds: memberIdsSchema.min(1) });

export const updateRoleSchema = z.object({ role: z.enum(["owner", "admin", "member", "subscriber"]) });

export const inviteCodeSchema = z.object({ code: z.string().regex(/^[\w-]{1,64}$/, "is not an invite code") });
