import type { MeetingPeriod } from "@tern/protocol/meetings";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ConnectionBanner } from "@/components/connection-banner";
import { MeetingList } from "@/components/meeting/meeting-list";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-header";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SIZE, SPACING } from "@/theme/metrics";

const PERIODS: MeetingPeriod[] = ["upcoming", "past"];

export default function MeetingsRoute(): ReactNode {
	const { t } = useTranslation();
	const [period, setPeriod] = useState<MeetingPeriod>("upcoming");
	return (
		<Screen>
			<TabHeader title={t("meetings.title")}>
				<Button
					label={t("meetings.schedule")}
					icon={Plus}
					size="small"
					onPress={() => router.navigate("/meeting/new")}
					style={styles.scheduleButton}
				/>
			</TabHeader>
			<View style={styles.controls}>
				<SegmentedControl
					options={PERIODS.map((value) => ({ value, label: t(`meetings.periods.${value}`) }))}
					value={period}
					onChange={setPeriod}
				/>
			</View>
			<ConnectionBanner />
			<MeetingList key={period} period={period} />
		</Screen>
	);
}

const styles = StyleSheet.create({
	scheduleButton: { minHeight: SIZE.touchTarget },
	controls: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xs },
});
