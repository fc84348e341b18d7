import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RoomScreen } from "@/components/media-room/room-screen";
import { LobbyScreen } from "@/components/meeting/lobby/lobby-screen";
import { ScreenHeader } from "@/components/ui/screen-header";

/** The pre-join check. A meeting link opens it too. */
export default function LobbyRoute(): ReactNode {
	const { code } = useLocalSearchParams<{ code: string }>();
	return (
		<RoomScreen>
			<ScreenHeader />
			<LobbyScreen linkCode={encodeURIComponent(code)} />
		</RoomScreen>
	);
}
