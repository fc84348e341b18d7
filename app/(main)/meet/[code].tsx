import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RoomScreen } from "@/components/media-room/room-screen";
import { LobbyScreen } from "@/components/meeting/lobby/lobby-screen";

/** The pre-join check. A meeting link opens it too. */
export default function LobbyRoute(): ReactNode {
	const { code } = useLocalSearchParams<{ code: string }>();
	return (
		<RoomScreen>
			<LobbyScreen linkCode={encodeURIComponent(code)} />
		</RoomScreen>
	);
}
