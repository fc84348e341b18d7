import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { RoomFrame } from "@/components/media-room/room-frame";
import { useMinimizedMeeting } from "@/components/meeting/room/minimized-meeting";
import { useCurrentCall } from "@/hooks/useCurrentCall";
import { useIsCallScreenOpen } from "@/hooks/useIsCallScreenOpen";
import { CallStatus } from "./call-status";

function openCallScreen(): void {
	Keyboard.dismiss();
	router.navigate("/call");
}

interface CallFrameProps {
	children: ReactNode;
}

/** Opens the call screen when a call begins, and offers the way back to it from every other screen. */
export function CallFrame({ children }: CallFrameProps): ReactNode {
	const { t } = useTranslation();
	const call = useCurrentCall();
	const isCallScreenOpen = useIsCallScreenOpen();
	const minimizedMeeting = useMinimizedMeeting();
	const callId = call?.id;

	useEffect(() => {
		if (callId) openCallScreen();
	}, [callId]);

	const minimizedCall =
		call && !isCallScreenOpen
			? { label: t("calls.returnToCall"), status: <CallStatus call={call} />, onReturn: openCallScreen }
			: undefined;
	return <RoomFrame minimizedRoom={minimizedCall ?? minimizedMeeting}>{children}</RoomFrame>;
}
