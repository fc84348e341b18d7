import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { EmptyState } from "@/components/ui/empty-state";
import { useClient } from "@/contexts/session-context";
import { resetAssistantKey } from "@/src/actions/assistant-recovery";

/** For a phone that lacks the account's key. */
export function LockedState(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [isConfirmingReset, setIsConfirmingReset] = useState(false);
	return (
		<EmptyState
			icon={KeyRound}
			title={t("assistant.recovery.lockedTitle")}
			message={t("assistant.recovery.lockedMessage")}
		>
			<Button label={t("assistant.recovery.enter")} onPress={() => router.navigate("/juno/unlock")} />
			<Button label={t("assistant.recovery.reset")} variant="link" onPress={() => setIsConfirmingReset(true)} />
			{isConfirmingReset && (
				<ConfirmDialog
					title={t("assistant.recovery.resetTitle")}
					message={t("assistant.recovery.resetMessage")}
					confirmLabel={t("assistant.recovery.resetConfirm")}
					isDestructive
					onConfirm={() => resetAssistantKey(client)}
					onClose={() => setIsConfirmingReset(false)}
				/>
			)}
		</EmptyState>
	);
}
