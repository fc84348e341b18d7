import LogOut from "lucide-react-native/icons/log-out";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { ListRow } from "@/components/ui/list-row";
import { useClient } from "@/contexts/session-context";
import { useRecords, useStoreValue } from "@/hooks/useStore";
import { signOut } from "@/src/actions/session";

export function SignOutRow(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const unsentCount = useRecords(client.stores.outbox).length;
	const hasUnsentTasks = useStoreValue(client.stores.planner.pendingMutations).length > 0;
	const hasUnsentChanges = useRecords(client.stores.pendingChanges).length > 0;
	const warnings = [
		unsentCount > 0 && t("settings.signOut.unsentMessage", { count: unsentCount }),
		hasUnsentChanges && t("settings.signOut.unsentChanges"),
		hasUnsentTasks && t("planner.signOutWarning"),
	].filter(Boolean);
	const [isConfirming, setIsConfirming] = useState(false);
	return (
		<>
			<ListRow icon={LogOut} title={t("settings.signOut.label")} onPress={() => setIsConfirming(true)} />
			{isConfirming && (
				<ConfirmDialog
					title={t("settings.signOut.title")}
					message={warnings.join(" ") || t("settings.signOut.message")}
					confirmLabel={t("settings.signOut.label")}
					isDestructive={warnings.length > 0}
					onConfirm={() => signOut(client)}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}
