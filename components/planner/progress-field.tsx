import Slider from "@react-native-community/slider";
import type { Task } from "@tern/protocol/tasks";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook, useThemeColors } from "@/theme/theme-context";

type Completion = Pick<Task, "progress" | "status">;

interface ProgressFieldProps {
	value: Completion;
	onChange(value: Completion): void;
}

/** Progress and status, which change together: done is 100, and less than 100 is open. */
export function ProgressField({ value: { progress, status }, onChange }: ProgressFieldProps): ReactNode {
	const { t } = useTranslation();
	const colors = useThemeColors();
	const styles = useStyles();
	const [progressBeforeDone, setProgressBeforeDone] = useState(0);

	function handleDoneChange(isDone: boolean): void {
		if (isDone) setProgressBeforeDone(progress);
		onChange(isDone ? { status: "done", progress: 100 } : { status: "open", progress: progressBeforeDone });
	}

	return (
		<Card>
			<View style={styles.progress}>
				<View style={styles.labels}>
					<Text>{t("planner.editor.progress")}</Text>
					<Text weight="semibold" color="accent">
						{t("planner.percent", { progress })}
					</Text>
				</View>
				<Slider
					aria-label={t("planner.editor.progress")}
					minimumValue={0}
					maximumValue={100}
					step={5}
					value={progress}
					tapToSeek
					minimumTrackTintColor={colors.accent}
					maximumTrackTintColor={colors.border}
					thumbTintColor={colors.accent}
					onValueChange={(value) => onChange({ progress: value, status: value < 100 ? "open" : status })}
					style={styles.slider}
				/>
			</View>
			<SwitchRow
				icon={CircleCheck}
				title={t("planner.editor.done")}
				isOn={status === "done"}
				onChange={handleDoneChange}
			/>
		</Card>
	);
}

const useStyles = createStylesHook((colors) => ({
	progress: {
		paddingHorizontal: SPACING.xl,
		paddingTop: SPACING.xl,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: colors.border,
	},
	labels: { flexDirection: "row", justifyContent: "space-between" },
	slider: { height: SIZE.touchTarget },
}));
