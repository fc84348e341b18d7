import type { UserProfile } from "@tern/protocol/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { useClient } from "@/contexts/session-context";
import { setUserBlocked } from "@/src/actions/safety";
import { getDisplayName } from "@/src/utils/names";

interface BlockDialogProps {
	user: UserProfile;
	onClose(): void;
}

export function BlockDialog({ user, onClose }: BlockDialogProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	return (
		<ConfirmDialog
			title={t("safety.blockTitle", { name: getDisplayName(user) })}
			message={t("safety.blockMessage")}
			confirmLabel={t("safety.block")}
			isDestructive
			onConfirm={() => setUserBlocked(client, user.id, true)}
			onClose={onClose}
		/>
	);
}
