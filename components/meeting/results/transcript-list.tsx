import { FlashList } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import type { TranscriptLine } from "@tern/protocol/meetings";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { Span, Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { UserAvatar } from "@/components/user-avatar";
import { useClient } from "@/contexts/session-context";
import { useProfile } from "@/hooks/useProfile";
import { getTranscriptQuery } from "@/src/api/meeting-queries";
import { formatMediaDuration } from "@/src/utils/media-text";
import { getDisplayName } from "@/src/utils/names";
import { SPACING } from "@/theme/metrics";

function TranscriptRow({ line }: { line: TranscriptLine }): ReactNode {
	const speaker = useProfile(line.speakerId);
	return (
		<View style={styles.row}>
			<UserAvatar user={speaker} size={32} />
			<View style={styles.content}>
				<Text variant="bodySmall" weight="semibold">
					{getDisplayName(speaker)}{" "}
					<Span variant="caption" color="textSecondary">
						{formatMediaDuration(line.offsetMs)}
					</Span>
				</Text>
				<UserText selectable text={line.text} />
			</View>
		</View>
	);
}

interface TranscriptListProps {
	meetingId: string;
}

export function TranscriptList({ meetingId }: TranscriptListProps): ReactNode {
	const { t } = useTranslation();
	const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;
	const { data: lines, error, refetch } = useQuery(getTranscriptQuery(useClient(), meetingId));
	if (!lines) return <QueryPlaceholder error={error} onRetry={refetch} />;
	if (lines.length === 0) {
		return (
			<EmptyState
				icon={FileText}
				title={t("meetings.empty.transcript.title")}
				message={t("meetings.empty.transcript.message")}
			/>
		);
	}
	return (
		<FlashList
			data={lines}
			keyExtractor={({ id }) => id}
			renderItem={({ item }) => <TranscriptRow line={item} />}
			contentContainerStyle={{ paddingBottom }}
		/>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
	content: { flex: 1, gap: SPACING.xxs },
});
