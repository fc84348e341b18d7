import HardDrive from "lucide-react-native/icons/hard-drive";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { EmptyState } from "@/components/ui/empty-state";
import { MessageScreen } from "@/components/ui/message-screen";
import { useAction } from "@/hooks/useAction";

interface StorageRecoveryScreenProps {
	onRetry(): Promise<void>;
	onDiscard(): Promise<void>;
}

/** Shown when stored data cannot be read. Nothing is erased until the user confirms. */
export function StorageRecoveryScreen({ onRetry, onDiscard }: StorageRecoveryScreenProps): ReactNode {
	const { t } = useTranslation();
	const [isConfirming, setIsConfirming] = useState(false);
	const retry = useAction(onRetry);
	return (
		<MessageScreen>
			<EmptyState
				icon={HardDrive}
				variant="danger"
				title={t("common.recovery.title")}
				message={t("common.recovery.message")}
			>
				<Button label={t("common.tryAgain")} isBusy={retry.isPending} onPress={retry.run} />
				<Button label={t("common.recovery.reset")} variant="link" onPress={() => setIsConfirming(true)} />
			</EmptyState>
			{isConfirming && (
				<ConfirmDialog
					title={t("common.recovery.resetTitle")}
					message={t("common.recovery.resetMessage")}
					confirmLabel={t("common.recovery.resetConfirm")}
					isDestructive
					onConfirm={onDiscard}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</MessageScreen>
	);
}
