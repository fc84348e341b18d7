import { useQuery } from "@tanstack/react-query";
import { hasErrorCode } from "@tern/protocol/errors";
import { isMeetingOver, type MeetingLobby } from "@tern/protocol/meetings";
import { Redirect, useFocusEffect } from "expo-router";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Link2Off from "lucide-react-native/icons/link-2-off";
import VideoOff from "lucide-react-native/icons/video-off";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CameraControl, FlipControl, MuteControl } from "@/components/media-room/media-controls";
import { LocalTile } from "@/components/media-room/video-tile";
import { Banner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useClient } from "@/contexts/session-context";
import { useStoreValue } from "@/hooks/useStore";
import { startPreview } from "@/src/actions/meeting-room";
import { getLobbyQuery } from "@/src/api/meeting-queries";
import { formatDateTime } from "@/src/utils/time-presets";
import { HostLabel } from "../host-label";
import { MeetingHeader } from "../meeting-header";
import { JoinAction, type LobbyProps } from "./join-action";

function PreJoinCheck({ lobby, linkCode }: LobbyProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	useFocusEffect(useCallback(() => startPreview(client), [client]));
	return (
		<ScrollContent>
			<View style={styles.preview}>
				<LocalTile variant="grid" />
			</View>
			<View style={styles.controls}>
				<MuteControl />
				<CameraControl />
				<FlipControl />
			</View>
			{lobby.allowRecording && (
				<Banner variant={lobby.recordingStartedAt ? "danger" : "warning"} icon={CircleDot}>
					{t(lobby.recordingStartedAt ? "meetings.lobby.isRecorded" : "meetings.lobby.mayBeRecorded")}{" "}
					{t("meetings.lobby.recordingNotice")}
				</Banner>
			)}
			<JoinAction lobby={lobby} linkCode={linkCode} />
		</ScrollContent>
	);
}

function LobbyHeader({ lobby }: { lobby: MeetingLobby }): ReactNode {
	const { t } = useTranslation();
	const subtitle = (
		<>
			{lobby.state === "live" ? t("meetings.liveNow") : formatDateTime(lobby.startAt)} ·{" "}
			<HostLabel hostId={lobby.hostId} />
		</>
	);
	return <MeetingHeader title={lobby.title} subtitle={subtitle} />;
}

export function LobbyScreen({ linkCode }: Pick<LobbyProps, "linkCode">): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { data: lobby, error, refetch } = useQuery(getLobbyQuery(client, linkCode));
	const joinedMeetingId = useStoreValue(client.stores.joinedMeetingId);
	const isLocked = useStoreValue(client.stores.appLock.status) === "locked";
	const isAudioReserved = useStoreValue(client.stores.mediaRoom.isAudioReserved);
	const isUnknownLink = hasErrorCode(error, "not_found") || hasErrorCode(error, "invalid_input");

	function renderRefusal(reason: "over" | "denied" | "busy"): ReactNode {
		return (
			<EmptyState
				icon={VideoOff}
				title={t(`meetings.lobby.${reason}.title`)}
				message={t(`meetings.lobby.${reason}.message`)}
			/>
		);
	}

	function renderContent(): ReactNode {
		if (isUnknownLink)
			return <EmptyState icon={Link2Off} title={t("common.notFoundTitle")} message={t("common.notFoundMessage")} />;
		if (!lobby) return <QueryPlaceholder error={error} onRetry={refetch} />;
		if (lobby.id === joinedMeetingId) return <Redirect href="/meeting/room" />;
		if (isMeetingOver(lobby)) return renderRefusal("over");
		if (lobby.admission === "denied") return renderRefusal("denied");
		if (isAudioReserved) return renderRefusal("busy");
		// A link must not open the camera and microphone behind the lock screen.
		if (isLocked) return null;
		return <PreJoinCheck lobby={lobby} linkCode={linkCode} />;
	}

	return (
		<>
			{lobby && !isUnknownLink ? <LobbyHeader lobby={lobby} /> : <ScreenHeader />}
			{renderContent()}
		</>
	);
}

const styles = StyleSheet.create({
	preview: { flex: 1, minHeight: 140 },
	controls: { flexDirection: "row", alignSelf: "center", width: 240 },
});
