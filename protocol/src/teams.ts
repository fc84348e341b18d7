import { z } from "zod";
import { PLAN_RULES } from "./plans";
import { createNameSchema, idSchema } from "./text";
import type { UserProfile } from "./users";

/** Members plus invitees. A whole team fits in one Business meeting. */
export const MAX_TEAM_SIZE = PLAN_RULES.business.maxMeetingParticipants;
export const MAX_TEAM_NAME_LENGTH = 64;
export const MAX_ANALYTICS_DAY_COUNT = 90;

export interface TeamMember extends UserProfile {
	/** A seat gives the member the Business plan. */
	hasSeat: boolean;
}

export interface Team {
	id: string;
	name: string;
	adminId: string;
	/** The seat count of the admin's Business subscription, or 0 while there is none. */
	seats: number;
}

export interface TeamDetails extends Team {
	members: TeamMember[];
	/** Empty for everyone but the admin. */
	invitees: UserProfile[];
}

export interface TeamInvitation {
	teamId: string;
	teamName: string;
	adminName: string;
}

export interface TeamActivityDay {
	/** YYYY-MM-DD in the admin's time zone. */
	date: string;
	messageCount: number;
	callMinutes: number;
	meetingCount: number;
}

export const teamSchema = z.object({ name: createNameSchema(MAX_TEAM_NAME_LENGTH) });
export const inviteToTeamSchema = z.object({ userIds: z.array(idSchema).min(1).max(MAX_TEAM_SIZE) });
export const updateSeatSchema = z.object({ hasSeat: z.boolean() });
export const teamAnalyticsSchema = z.object({
	dayCount: z.coerce.number().int().min(1).max(MAX_ANALYTICS_DAY_COUNT).default(30),
});
