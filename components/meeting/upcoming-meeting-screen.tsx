import type { InvitationResponse } from "@tern/protocol/meetings";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ConnectionBanner } from "@/components/connection-banner";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { cancelMeeting, respondToInvitation } from "@/src/actions/meetings";
import { findMeetingMember, formatMeetingDate, formatMeetingTimes } from "@/src/utils/meetings";
import { SPACING } from "@/theme/metrics";
import { JoinButtons } from "./join-buttons";
import type { MeetingProps } from "./meeting-gate";
import { MembersCard } from "./members-card";
import { RemovalCard } from "./removal-card";
import { RecordingSection } from "./results/recording-section";

const MAX_LARGE_TITLE_LENGTH = 40;

function ResponseButton({ meeting, response }: MeetingProps & { response: InvitationResponse }): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const action = useAction(() => respondToInvitation(client, meeting.id, response));
	const isSelected = findMeetingMember(meeting, client.userId)?.response === response;
	return (
		<Button
			role="radio"
			aria-checked={isSelected}
			label={t(isSelected ? `meetings.responses.${response}` : `meetings.respond.${response}`)}
			icon={response === "accepted" ? Check : X}
			variant={isSelected ? "primary" : "secondary"}
			isBusy={action.isPending}
			onPress={action.run}
			style={styles.fill}
		/>
	);
}

/** A scheduled or live meeting. */
export function UpcomingMeetingScreen({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { userId } = client;
	const isHost = meeting.hostId === userId;
	return (
		<Screen>
			<ScreenHeader>
				{isHost && (
					<IconButton
						icon={Pencil}
						label={t("meetings.form.edit.title")}
						onPress={() => router.navigate(`/meeting/${meeting.id}/edit`)}
					/>
				)}
			</ScreenHeader>
			<ConnectionBanner />
			<ScrollContent>
				<View style={styles.titles}>
					<UserText
						role="heading"
						variant={meeting.title.length > MAX_LARGE_TITLE_LENGTH ? "title" : "largeTitle"}
						text={meeting.title}
					/>
					<Text color="textSecondary">
						{formatMeetingDate(meeting.startAt)} · {formatMeetingTimes(meeting)}
					</Text>
				</View>
				{meeting.state === "scheduled" && meeting.inviteeIds.includes(userId) && (
					<View role="radiogroup" style={styles.buttons}>
						<ResponseButton meeting={meeting} response="accepted" />
						<ResponseButton meeting={meeting} response="declined" />
					</View>
				)}
				<JoinButtons meeting={meeting} />
				{meeting.recordingMediaId && <RecordingSection meeting={meeting} />}
				<MembersCard meeting={meeting} />
				{isHost && meeting.state === "scheduled" && (
					<RemovalCard kind="cancel" onConfirm={() => cancelMeeting(client, meeting.id)} />
				)}
			</ScrollContent>
		</Screen>
	);
}

const styles = StyleSheet.create({
	titles: { gap: SPACING.sm, marginVertical: SPACING.md },
	buttons: { flexDirection: "row", gap: SPACING.md },
	fill: { flex: 1 },
});
