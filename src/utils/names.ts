import type { Conversation } from "@tern/protocol/conversations";
import type { UserProfile } from "@tern/protocol/users";

export function getDisplayName(user: UserProfile): string {
	return user.displayName || `@${user.username}`;
}

export function getConversationTitle({ peer, title }: Conversation): string {
	return peer ? getDisplayName(peer) : (title ?? "");
}

export function getFirstName(user: UserProfile): string {
	return getDisplayName(user).replace(/ .*/, "");
}
