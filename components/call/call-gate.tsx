import { router, useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { RoomScreen } from "@/components/media-room/room-screen";
import { type DisplayedCall, useCurrentCall } from "@/hooks/useCurrentCall";

export function closeCallScreen(): void {
	if (router.canGoBack()) router.back();
	else router.replace("/calls");
}

interface CallGateProps {
	children(call: DisplayedCall): ReactNode;
}

/** The root of a screen that belongs to the current call. It closes itself when the call ends. */
export function CallGate({ children }: CallGateProps): ReactNode {
	const call = useCurrentCall();
	const hasCall = call !== undefined;
	useFocusEffect(
		useCallback(() => {
			if (!hasCall) closeCallScreen();
		}, [hasCall]),
	);
	return <RoomScreen>{call && children(call)}</RoomScreen>;
}
