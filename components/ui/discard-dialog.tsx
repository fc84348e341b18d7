import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "./confirm-dialog";

interface DiscardDialogProps {
	onConfirm(): void;
	onClose(): void;
}

/** Asks before typed text is thrown away. */
export function DiscardDialog(props: DiscardDialogProps): ReactNode {
	const { t } = useTranslation();
	return (
		<ConfirmDialog
			{...props}
			title={t("common.discard.title")}
			message={t("common.discard.message")}
			confirmLabel={t("common.discard.confirm")}
			isDestructive
		/>
	);
}
