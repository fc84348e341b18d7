import dayjs from "dayjs";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { DateTimeField } from "@/components/ui/date-time-field";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { convertToLocalDate, getDefaultDeadline, type LocalDateTime } from "@/src/utils/local-date-time";
import { SIZE, SPACING } from "@/theme/metrics";

const SHORTCUTS = [
	{ labelKey: "common.today", dayCount: 0 },
	{ labelKey: "planner.tomorrow", dayCount: 1 },
	{ labelKey: "planner.editor.nextWeek", dayCount: 7 },
] as const;

interface DeadlineFieldProps {
	value: LocalDateTime | null;
	onChange(value: LocalDateTime | null): void;
}

export function DeadlineField({ value, onChange }: DeadlineFieldProps): ReactNode {
	const { t } = useTranslation();
	if (value) {
		return (
			<DateTimeField
				label={t("planner.editor.deadline")}
				value={value}
				onChange={onChange}
				trailing={<IconButton icon={X} label={t("planner.editor.removeDeadline")} onPress={() => onChange(null)} />}
			/>
		);
	}
	return (
		<View style={styles.field}>
			<Text variant="bodySmall" weight="medium" style={styles.label}>
				{t("planner.editor.deadline")}
			</Text>
			<View style={styles.shortcuts}>
				{SHORTCUTS.map(({ labelKey, dayCount }) => (
					<Button
						key={labelKey}
						label={t(labelKey)}
						variant="secondary"
						size="small"
						onPress={() => onChange(getDefaultDeadline(convertToLocalDate(dayjs().add(dayCount, "day"))))}
						style={styles.shortcut}
					/>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: SPACING.sm },
	label: { paddingHorizontal: SPACING.xl },
	shortcuts: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
	shortcut: { flexGrow: 1, minHeight: SIZE.control },
});
