import { Stack } from "expo-router";
import LockOpen from "lucide-react-native/icons/lock-open";
import { type ReactElement, type ReactNode, useEffect, useRef, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button } from "@/components/ui/button";
import { Coverable, CoverContext } from "@/components/ui/cover";
import { EmptyState } from "@/components/ui/empty-state";
import { MessageScreen } from "@/components/ui/message-screen";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useIsCallScreenOpen } from "@/hooks/useIsCallScreenOpen";
import { useStoreValue } from "@/hooks/useStore";
import { unlockApp } from "@/src/actions/app-lock";
import { showAuthenticationToast } from "./authentication-toast";

interface LockScreenProps {
	isLocked: boolean;
	onUnlock(): void;
}

function LockScreen({ isLocked, onUnlock }: LockScreenProps): ReactNode {
	const { t } = useTranslation();
	return (
		<MessageScreen>
			{isLocked ? (
				<EmptyState title={t("settings.appLock.lockedTitle")} message={t("settings.appLock.lockedMessage")}>
					<Button icon={LockOpen} label={t("settings.appLock.unlock")} onPress={onUnlock} />
				</EmptyState>
			) : (
				<EmptyState title={t("common.appName")} message={t("settings.appLock.coveredMessage")} />
			)}
		</MessageScreen>
	);
}

/** Each screen has its own cover, so that a swipe back from the call screen reveals nothing. */
function renderScreenLayout({ route, children }: { route: { name: string }; children: ReactElement }): ReactElement {
	if (route.name === "call/index") return <CoverContext value={{}}>{children}</CoverContext>;
	return <Coverable>{children}</Coverable>;
}

/** The signed-in navigator. App lock covers its modals and all its screens except the call screen. */
export function LockableStack(): ReactNode {
	const client = useClient();
	const { services, stores } = client;
	const status = useStoreValue(stores.appLock.status);
	const isActive = useSyncExternalStore(services.appState.onChange, services.appState.isActive);
	const hasCall = Boolean(useStoreValue(stores.calls.currentCall));
	const isCallScreenOpen = useIsCallScreenOpen();
	const { run: requestUnlock } = useAction(() => unlockApp(client).then(showAuthenticationToast));
	const hasPromptedRef = useRef(false);
	const isLocked = status === "locked";

	useEffect(() => {
		if (isLocked) Keyboard.dismiss();
	}, [isLocked]);

	// Prompts once per lock: the prompt itself changes the app state, so a cancellation would otherwise reopen it.
	useEffect(() => {
		if (!isLocked) hasPromptedRef.current = false;
		else if (isActive && !hasCall && !hasPromptedRef.current) {
			hasPromptedRef.current = true;
			void requestUnlock();
		}
	}, [isLocked, isActive, hasCall, requestUnlock]);

	const view = status === "unlocked" ? undefined : <LockScreen isLocked={isLocked} onUnlock={requestUnlock} />;
	return (
		<CoverContext value={{ view, areModalsHidden: isCallScreenOpen }}>
			<Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout} />
		</CoverContext>
	);
}
