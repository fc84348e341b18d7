import type { Conversation } from "@tern/protocol/conversations";
import { isDeletedUser, type UserProfile } from "@tern/protocol/users";
import { t } from "i18next";

/** Empty for a deleted account. */
export function formatUsername(user: UserProfile): string {
	return isDeletedUser(user) ? "" : `@${user.username}`;
}

export function getDisplayName(user: UserProfile): string {
	return user.displayName || formatUsername(user) || t("people.deletedAccount");
}

export function getConversationTitle({ peer, title }: Conversation): string {
	return peer ? getDisplayName(peer) : (title ?? "");
}

export function getFirstName(user: UserProfile): string {
	return user.displayName.replace(/ .*/, "") || getDisplayName(user);
}
