import type { MeetingLobby } from "@tern/protocol/meetings";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useIsForeground } from "@/hooks/useIsForeground";
import { joinMeeting, requestAdmission, withdrawAdmissionRequest } from "@/src/actions/meeting-room";
import { SIZE, SPACING } from "@/theme/metrics";

export interface LobbyProps {
	lobby: MeetingLobby;
	linkCode: string;
}

/** Starts, joins or asks to join. It must be rendered beside the recording notice. */
export function JoinAction({ lobby, linkCode }: LobbyProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [hasRequested, setHasRequested] = useState(false);
	const join = useAction(() => joinMeeting(client, lobby.id, { hasSeenRecordingNotice: lobby.allowRecording }));
	const request = useAction(() => requestAdmission(client, linkCode).then(() => setHasRequested(true)));

	// An admitted guest enters by themselves, but never while they are in another app.
	const shouldEnter = useIsForeground() && hasRequested && lobby.admission === "admitted" && lobby.state === "live";
	const enterMeeting = useEffectEvent(() => void join.run());
	useEffect(() => {
		if (shouldEnter) enterMeeting();
	}, [shouldEnter]);
	useEffect(() => {
		if (hasRequested) return () => withdrawAdmissionRequest(client, linkCode);
	}, [client, linkCode, hasRequested]);

	if (lobby.admission === null)
		return <Button label={t("meetings.lobby.askToJoin")} isBusy={request.isPending} onPress={request.run} />;
	if (lobby.admission === "admitted" && (lobby.state === "live" || lobby.hostId === client.userId)) {
		const label = t(lobby.state === "live" ? "meetings.lobby.joinNow" : "meetings.lobby.startNow");
		return <Button label={label} isBusy={join.isPending} onPress={join.run} />;
	}
	return (
		<View aria-live="polite" style={styles.waiting}>
			<Spinner />
			<Text color="textSecondary" style={styles.waitingText}>
				{t(lobby.state === "live" ? "meetings.lobby.waitingForAdmission" : "meetings.lobby.waitingForStart")}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	waiting: {
		minHeight: SIZE.control,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.md,
	},
	waitingText: { flexShrink: 1 },
});
