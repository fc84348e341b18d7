import { GROUP_ADD_POLICIES, type User } from "@tern/protocol/users";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { SelectRow } from "@/components/ui/select-row";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { updateAccount } from "@/src/actions/account";

/** The privacy settings that limit who can reach the user. */
export function SafetyRows(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const user = useCurrentUser();
	const update = useAction((groupAddPolicy: User["groupAddPolicy"]) => updateAccount(client, { groupAddPolicy }));
	return (
		<>
			<SelectRow
				icon={UserRoundPlus}
				title={t("safety.addPolicy.title")}
				message={t("safety.addPolicy.message")}
				options={GROUP_ADD_POLICIES.map((value) => ({ value, label: t(`safety.addPolicy.${value}`) }))}
				value={user.groupAddPolicy}
				onChange={update.run}
			/>
			<ListRow
				icon={Ban}
				title={t("safety.blockedUsers")}
				hasChevron
				onPress={() => router.navigate("/settings/blocked")}
			/>
		</>
	);
}
