import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";
import { DiscardDialog } from "./discard-dialog";

interface DiscardGuardProps {
	hasChanges: boolean;
}

/** Asks before a screen with unsaved input is left: by its button, the swipe or Android's Back. */
export function DiscardGuard({ hasChanges }: DiscardGuardProps): ReactNode {
	const navigation = useNavigation();
	const [blockedAction, setBlockedAction] = useState<NavigationAction>();
	usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

	if (!blockedAction) return null;
	return (
		<DiscardDialog onConfirm={() => navigation.dispatch(blockedAction)} onClose={() => setBlockedAction(undefined)} />
	);
}
