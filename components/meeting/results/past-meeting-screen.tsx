import { compact } from "es-toolkit/array/compact";
import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ConnectionBanner } from "@/components/connection-banner";
import { BackButton, navigateBack } from "@/components/ui/back-button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { HeaderRow } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Text } from "@/components/ui/text";
import { useServices } from "@/contexts/services-context";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { deleteMeeting } from "@/src/actions/meetings";
import { describeMeetingLength, formatMeetingDate, formatSummaryText, getMeetingStart } from "@/src/utils/meetings";
import { SIZE } from "@/theme/metrics";
import type { MeetingProps } from "../meeting-gate";
import { MembersCard } from "../members-card";
import { RemovalCard } from "../removal-card";
import { RecordingSection } from "./recording-section";
import { SummarySection } from "./summary-section";

function PastMeetingHeader({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const { system } = useServices();
	const share = useAction(() => system.shareText(formatSummaryText(meeting)));
	const attendeeCount = meeting.members.filter(({ hasJoined }) => hasJoined).length;
	const details = compact([
		formatMeetingDate(getMeetingStart(meeting)),
		describeMeetingLength(meeting),
		attendeeCount > 0 && t("meetings.peopleCount", { count: attendeeCount }),
	]);
	return (
		<HeaderRow>
			<BackButton />
			<View style={styles.titles}>
				<Text role="heading" variant="bodyStrong" isCentered numberOfLines={2}>
					{meeting.title}
				</Text>
				<Text variant="caption" color="textSecondary" isCentered>
					{details.join(" · ")}
				</Text>
			</View>
			<View style={styles.trailing}>
				{meeting.summaryState === "ready" && (
					<IconButton icon={Share} label={t("meetings.results.shareSummary")} onPress={share.run} />
				)}
			</View>
		</HeaderRow>
	);
}

export function PastMeetingScreen({ meeting }: MeetingProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	return (
		<Screen>
			<PastMeetingHeader meeting={meeting} />
			<ConnectionBanner />
			<ScrollContent>
				{meeting.startedAt && <RecordingSection meeting={meeting} />}
				<SummarySection meeting={meeting} />
				{meeting.summaryState && meeting.summaryState !== "no_speech" && (
					<Card>
						<ListRow
							title={t("meetings.results.transcript")}
							icon={FileText}
							hasChevron
							onPress={() => router.push(`/meeting/${meeting.id}/transcript`)}
						/>
					</Card>
				)}
				<MembersCard meeting={meeting} />
				{meeting.hostId === client.userId && (
					<RemovalCard kind="delete" onConfirm={() => deleteMeeting(client, meeting.id).then(navigateBack)} />
				)}
			</ScrollContent>
		</Screen>
	);
}

const styles = StyleSheet.create({
	titles: { flex: 1 },
	trailing: { minWidth: SIZE.touchTarget },
});
