import type { UserProfile } from "@tern/protocol/users";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useClient } from "@/contexts/session-context";
import { requestProfiles } from "@/src/sync/profiles";
import { getDisplayName, getFirstName } from "@/src/utils/names";
import { useCurrentUser } from "./useCurrentUser";
import { useRecord } from "./useStore";

/** Any user's profile, also offline and after they left a chat. A deleted or not yet fetched user has a stand-in name. */
export function useProfile(userId: string): UserProfile {
	const { t } = useTranslation();
	const client = useClient();
	const currentUser = useCurrentUser();
	const profile = useRecord(client.stores.profiles, userId);

	useEffect(() => requestProfiles(client, [userId]), [client, userId]);

	if (userId === currentUser.id) return currentUser;
	if (profile && profile !== "deleted") return profile;
	const displayName = t(profile === "deleted" ? "people.deletedAccount" : "people.unknown");
	return { id: userId, displayName, username: "", avatarUrl: null };
}

/** The user's display name, or "You". */
export function useUserName(userId: string): string {
	const { t } = useTranslation();
	const profile = useProfile(userId);
	return userId === useClient().userId ? t("people.you") : getDisplayName(profile);
}

/** The user's first name, or `ownName` ("You" by default), for a sentence or a preview. */
export function useShortName(userId: string, ownName?: string): string {
	const { t } = useTranslation();
	const profile = useProfile(userId);
	if (userId === useClient().userId) return ownName ?? t("people.you");
	return profile.username ? getFirstName(profile) : profile.displayName;
}
