import { useQuery } from "@tanstack/react-query";
import type { FindSlotsInput } from "@tern/protocol/availability";
import { groupBy } from "es-toolkit/array/groupBy";
import CalendarSearch from "lucide-react-native/icons/calendar-search";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { getSlotsQuery } from "@/src/api/agenda-queries";
import { formatTime } from "@/src/utils/dates";
import { playHaptic } from "@/src/utils/haptics";
import { convertToLocalDateTime, type LocalDateTime } from "@/src/utils/local-date-time";
import { formatMeetingDate } from "@/src/utils/meetings";
import { formatDateTime } from "@/src/utils/time-presets";
import { SPACING } from "@/theme/metrics";

interface FindTimeProps extends Pick<FindSlotsInput, "inviteeIds" | "durationMin"> {
	onSelect(start: LocalDateTime): void;
}

function SlotList({ inviteeIds, durationMin, onSelect }: FindTimeProps): ReactNode {
	const { t } = useTranslation();
	const { data, error, refetch } = useQuery(getSlotsQuery(useClient(), { inviteeIds, durationMin }));

	function describeCoverage(checkedCount: number, totalCount: number): string {
		if (totalCount === 0) return t("planning.findTime.noInvitees");
		if (checkedCount === 0) return t("planning.findTime.noneChecked");
		if (checkedCount === totalCount) return t("planning.findTime.allChecked");
		return t("planning.findTime.someChecked", { checkedCount, totalCount });
	}

	if (!data) return <QueryPlaceholder error={error} onRetry={refetch} />;
	if (data.startTimes.length === 0) {
		return (
			<EmptyState
				icon={CalendarSearch}
				title={t("planning.findTime.emptyTitle")}
				message={t("planning.findTime.emptyMessage")}
			/>
		);
	}
	return (
		<View style={styles.list}>
			<Text variant="bodySmall" color="textSecondary">
				{describeCoverage(data.checkedInviteeCount, inviteeIds.length)}
			</Text>
			{Object.entries(groupBy(data.startTimes, formatMeetingDate)).map(([date, startTimes]) => (
				<View key={date} style={styles.day}>
					<Text weight="medium" style={styles.date}>
						{date}
					</Text>
					{startTimes.map((startAt) => (
						<Button
							key={startAt}
							label={formatTime(startAt)}
							aria-label={formatDateTime(startAt)}
							variant="secondary"
							size="small"
							onPress={() => onSelect(convertToLocalDateTime(startAt))}
							style={styles.slot}
						/>
					))}
				</View>
			))}
		</View>
	);
}

export function FindTimeButton({ onSelect, ...props }: FindTimeProps): ReactNode {
	const { t } = useTranslation();
	const [isOpen, setIsOpen] = useState(false);

	function openSheet(): void {
		Keyboard.dismiss();
		setIsOpen(true);
	}

	function handleSelect(start: LocalDateTime): void {
		playHaptic("selection");
		setIsOpen(false);
		onSelect(start);
	}

	return (
		<>
			<Button
				label={t("planning.findTime.title")}
				icon={CalendarSearch}
				variant="link"
				size="small"
				onPress={openSheet}
				style={styles.button}
			/>
			{isOpen && (
				<Sheet title={t("planning.findTime.title")} onClose={() => setIsOpen(false)}>
					<ScrollView>
						<SlotList {...props} onSelect={handleSelect} />
					</ScrollView>
				</Sheet>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	button: { alignSelf: "flex-start", marginVertical: -SPACING.md },
	list: { gap: SPACING.lg, paddingHorizontal: SPACING.xxl, paddingBottom: SPACING.md },
	day: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.md },
	date: { flexGrow: 1 },
	slot: { minWidth: 96 },
});
