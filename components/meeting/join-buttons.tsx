import type { MeetingEntry } from "@tern/protocol/agenda";
import { router } from "expo-router";
import Link from "lucide-react-native/icons/link";
import Video from "lucide-react-native/icons/video";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { shareMeetingLink } from "@/src/actions/meetings";
import { SPACING } from "@/theme/metrics";
import type { MeetingProps } from "./meeting-gate";

interface JoinButtonsProps extends MeetingProps {
	isOnCard?: boolean;
}

/** Opens the pre-join check, and shares the link. */
export function JoinButtons({ meeting, isOnCard }: JoinButtonsProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const share = useAction(() => shareMeetingLink(client, meeting));
	const canStart = meeting.state === "scheduled" && meeting.hostId === client.userId;
	return (
		<View style={styles.row}>
			<Button
				label={t(canStart ? "meetings.start" : "meetings.join")}
				icon={Video}
				variant={canStart || meeting.state === "live" ? "primary" : "secondary"}
				onPress={() => router.navigate(`/meet/${meeting.linkCode}`)}
				style={styles.join}
			/>
			<IconButton
				icon={Link}
				label={t("meetings.shareLink")}
				variant={isOnCard ? "elevated" : "secondary"}
				onPress={share.run}
			/>
		</View>
	);
}

export function AgendaJoinButton({ linkCode }: Pick<MeetingEntry, "linkCode">): ReactNode {
	const { t } = useTranslation();
	return <Button label={t("meetings.join")} size="small" onPress={() => router.navigate(`/meet/${linkCode}`)} />;
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
	join: { flex: 1 },
});
