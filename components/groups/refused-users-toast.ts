import type { UserProfile } from "@tern/protocol/users";
import { t } from "i18next";
import { getDisplayName } from "@/src/utils/names";
import { showToast } from "@/src/utils/toast";

/** Says who could not be added, if anyone. */
export function showRefusedUsersToast(refusedUsers: UserProfile[]): void {
	const [firstUser] = refusedUsers;
	if (firstUser)
		showToast(t("groups.notAdded", { name: getDisplayName(firstUser), count: refusedUsers.length }), "error");
}
