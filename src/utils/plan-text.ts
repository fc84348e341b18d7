import type { Subscription } from "@tern/protocol/billing";
import { PLAN_RULES, type Plan, type PlanRules } from "@tern/protocol/plans";
import dayjs from "dayjs";
import { t } from "i18next";
import { formatFileSize } from "./media-text";
import { formatMeetingDuration } from "./meetings";

/** "20 a day", "5 hours", "Included" */
export function formatAllowance(plan: Plan, limit: keyof PlanRules): string {
	const value = PLAN_RULES[plan][limit];
	if (typeof value === "boolean") return t(value ? "billing.allowance.included" : "billing.allowance.notIncluded");
	switch (limit) {
		case "dailyAssistantReplies":
			return t("billing.allowance.perDay", { value });
		case "maxFileBytes":
			return formatFileSize(value);
		case "maxMeetingDurationMin":
			return formatMeetingDuration(value);
		default:
			return String(value);
	}
}

/** "Renews Feb 2, 2027" */
export function getSubscriptionStatusText({ status, willRenew, expiresAt }: Subscription): string {
	const key = status === "active" && !willRenew ? "cancelled" : status;
	return t(`billing.statuses.${key}`, { date: dayjs(expiresAt).format("ll") });
}
