import type { Conversation, ConversationType } from "@tern/protocol/conversations";
import { t } from "i18next";

const SECONDS_PER_DAY = 86_400;

export type GroupType = Exclude<ConversationType, "direct">;

/** Selects the wording on screens that groups and channels share. */
export function getGroupType({ type }: Pick<Conversation, "type">): GroupType {
	return type === "channel" ? "channel" : "group";
}

export function formatMemberCount(conversation: Pick<Conversation, "type" | "memberCount">): string {
	return t(`groups.${getGroupType(conversation)}.memberCount`, { count: conversation.memberCount });
}

/** For example "Group · 12 members". */
export function formatGroupSummary(conversation: Pick<Conversation, "type" | "memberCount">): string {
	return t(`groups.${getGroupType(conversation)}.summary`, { memberCount: formatMemberCount(conversation) });
}

export function formatTimer(disappearSeconds: number | null): string {
	return disappearSeconds
		? t("groups.timer.days", { count: disappearSeconds / SECONDS_PER_DAY })
		: t("groups.timer.off");
}

export function formatShortTimer(disappearSeconds: number): string {
	return t("groups.timer.short", { dayCount: disappearSeconds / SECONDS_PER_DAY });
}

/** A subscriber's list holds only the admins. */
export function getMemberListTitle(conversation: Conversation): string {
	return conversation.role === "subscriber" ? t("groups.members.admins") : formatMemberCount(conversation);
}
