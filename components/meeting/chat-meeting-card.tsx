import { useQuery } from "@tanstack/react-query";
import { hasErrorCode } from "@tern/protocol/errors";
import { router } from "expo-router";
import Video from "lucide-react-native/icons/video";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useClient } from "@/contexts/session-context";
import { getMeetingQuery } from "@/src/api/meeting-queries";
import { SPACING } from "@/theme/metrics";
import { MeetingRow } from "./meeting-row";

interface ChatMeetingCardProps {
	meetingId: string;
}

/** The meeting as it is now. A member who is not invited sees no card. */
export function ChatMeetingCard({ meetingId }: ChatMeetingCardProps): ReactNode {
	const { t } = useTranslation();
	const { data: meeting, error } = useQuery(getMeetingQuery(useClient(), meetingId));
	if (hasErrorCode(error, "not_found")) return null;
	return (
		<Card style={styles.card}>
			{meeting ? (
				<MeetingRow meeting={meeting} />
			) : (
				<ListRow
					icon={Video}
					title={t("planning.chatMeeting.label")}
					hasChevron
					onPress={() => router.navigate(`/meeting/${meetingId}`)}
				/>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	// As tall as a loaded row, so that the chat does not shift.
	card: { minHeight: 70, justifyContent: "center", marginHorizontal: SPACING.xxxl, marginVertical: SPACING.sm },
});
