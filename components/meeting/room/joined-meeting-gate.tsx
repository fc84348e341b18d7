import type { Meeting } from "@tern/protocol/meetings";
import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { RoomScreen } from "@/components/media-room/room-screen";
import { navigateBack } from "@/components/ui/back-button";
import { useJoinedMeeting } from "@/hooks/useJoinedMeeting";

interface JoinedMeetingGateProps {
	children(meeting: Meeting): ReactNode;
}

/** The root of a screen inside the room. It closes itself when the device leaves. */
export function JoinedMeetingGate({ children }: JoinedMeetingGateProps): ReactNode {
	const meeting = useJoinedMeeting();
	const hasLeft = meeting === undefined;
	useFocusEffect(
		useCallback(() => {
			if (hasLeft) navigateBack();
		}, [hasLeft]),
	);
	return <RoomScreen>{meeting && children(meeting)}</RoomScreen>;
}
