import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "./confirm-dialog";

interface DiscardGuardProps {
	hasChanges: boolean;
}

/** Asks before a screen with unsaved input is left: by its button, the swipe or Android's Back. */
export function DiscardGuard({ hasChanges }: DiscardGuardProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [blockedAction, setBlockedAction] = useState<NavigationAction>();
	usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

	if (!blockedAction) return null;
	return (
		<ConfirmDialog
			title={t("common.discard.title")}
			message={t("common.discard.message")}
			confirmLabel={t("common.discard.confirm")}
			isDestructive
			onConfirm={() => navigation.dispatch(blockedAction)}
			onClose={() => setBlockedAction(undefined)}
		/>
	);
}
