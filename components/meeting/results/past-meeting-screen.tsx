import { compact } from "es-toolkit/array/compact";
import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConnectionBanner } from "@/components/connection-banner";
import { navigateBack } from "@/components/ui/back-button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useServices } from "@/contexts/services-context";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { deleteMeeting } from "@/src/actions/meetings";
import { describeMeetingLength, formatMeetingDate, formatSummaryText, getMeetingStart } from "@/src/utils/meetings";
import type { MeetingProps } from "../meeting-gate";
import { MeetingHeader } from "../meeting-header";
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
		<MeetingHeader title={meeting.title} subtitle={details.join(" · ")}>
			{meeting.summaryState === "ready" && (
				<IconButton icon={Share} label={t("meetings.results.shareSummary")} onPress={share.run} />
			)}
		</MeetingHeader>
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
							onPress={() => router.navigate(`/meeting/${meeting.id}/transcript`)}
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
