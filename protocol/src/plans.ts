/** In ascending rank. */
export const PLANS = ["free", "pro", "business"] as const;
export type Plan = (typeof PLANS)[number];

export interface PlanRules {
	dailyAssistantReplies: number;
	maxFileBytes: number;
	maxMeetingDurationMin: number;
	maxMeetingParticipants: number;
	canRecordMeetings: boolean;
	hasMeetingSummaries: boolean;
	hasTeamManagement: boolean;
}

const MEGABYTE = 1024 * 1024;
const GIGABYTE = 1024 * MEGABYTE;

export const PLAN_RULES: Record<Plan, PlanRules> = {
	free: {
		dailyAssistantReplies: 20,
		maxFileBytes: 500 * MEGABYTE,
		maxMeetingDurationMin: 40,
		maxMeetingParticipants: 10,
		canRecordMeetings: false,
		hasMeetingSummaries: false,
		hasTeamManagement: false,
	},
	pro: {
		dailyAssistantReplies: 1_000,
		maxFileBytes: 2 * GIGABYTE,
		maxMeetingDurationMin: 5 * 60,
		maxMeetingParticipants: 100,
		canRecordMeetings: true,
		hasMeetingSummaries: true,
		hasTeamManagement: false,
	},
	business: {
		dailyAssistantReplies: 1_000,
		maxFileBytes: 2 * GIGABYTE,
		maxMeetingDurationMin: 12 * 60,
		maxMeetingParticipants: 300,
		canRecordMeetings: true,
		hasMeetingSummaries: true,
		hasTeamManagement: true,
	},
};

/** The lowest plan that allows more than `currentPlan` under `limit`. */
export function findUpgradePlan(currentPlan: Plan, limit: keyof PlanRules): Plan | undefined {
	return PLANS.find((plan) => PLAN_RULES[plan][limit] > PLAN_RULES[currentPlan][limit]);
}
