import dayjs from "dayjs";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { type ReactNode, use, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useServices } from "@/contexts/services-context";
import type { PickerProps } from "@/src/services/date-time-picker/types";
import { formatTime } from "@/src/utils/dates";
import { isExistingLocalTime, type LocalDateTime } from "@/src/utils/local-date-time";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { ColorSchemeContext, createStylesHook, useThemeColors } from "@/theme/theme-context";
import { FieldNote } from "./field-note";
import { Icon } from "./icon";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

interface DateTimeFieldProps {
	label: string;
	/** Validate and convert it with `localDateTimeSchema`. */
	value: LocalDateTime;
	/** The field reports a nonexistent local time by itself, in preference to this. */
	errorText?: string;
	trailing?: ReactNode;
	onChange(value: LocalDateTime): void;
}

/** A date button and a time button, each of which opens the phone's picker. */
export function DateTimeField({ label, value, errorText, trailing, onChange }: DateTimeFieldProps): ReactNode {
	const { t } = useTranslation();
	const { Picker } = useServices().dateTimePicker;
	const colorScheme = use(ColorSchemeContext);
	const colors = useThemeColors();
	const styles = useStyles();
	const [openMode, setOpenMode] = useState<PickerProps["mode"]>();
	// The fixed date has no clock change, so a nonexistent time is displayed as it was picked.
	const timeText = formatTime(`2000-01-01T${value.time}`);
	const error = isExistingLocalTime(value) ? errorText : t("dateTime.nonexistentTime", { time: timeText });
	const buttons = [
		{ mode: "date", icon: Calendar, text: dayjs(value.date).format("ll") },
		{ mode: "time", icon: Clock, text: timeText },
	] as const;

	function togglePicker(mode: PickerProps["mode"]): void {
		Keyboard.dismiss();
		setOpenMode(mode === openMode ? undefined : mode);
	}

	return (
		<View style={styles.field}>
			<Text variant="bodySmall" weight="medium" style={styles.label}>
				{label}
			</Text>
			<View style={styles.row}>
				<View style={styles.buttons}>
					{buttons.map(({ mode, icon, text }) => (
						<PressableScale
							key={mode}
							aria-label={t(`dateTime.${mode}Button`, { label, value: text })}
							aria-expanded={mode === openMode}
							onPress={() => togglePicker(mode)}
							style={[
								styles.button,
								mode === openMode && styles.openButton,
								error !== undefined && styles.invalidButton,
							]}
						>
							<Icon icon={icon} color="textSecondary" size={18} />
							<Text>{text}</Text>
						</PressableScale>
					))}
				</View>
				{trailing}
			</View>
			<FieldNote errorText={error} />
			{openMode && (
				<Picker
					key={openMode}
					mode={openMode}
					value={value[openMode]}
					colorScheme={colorScheme}
					accentColor={colors.accent}
					onChange={(pickedValue) => onChange({ ...value, [openMode]: pickedValue })}
					onClose={() => setOpenMode(undefined)}
				/>
			)}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	field: { gap: SPACING.sm },
	label: { paddingHorizontal: SPACING.xl },
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
	buttons: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
	button: {
		flexGrow: 1,
		minHeight: SIZE.control,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		borderRadius: RADIUS.full,
		borderWidth: 2,
		borderColor: colors.surface,
		backgroundColor: colors.surface,
	},
	openButton: { borderColor: colors.accent },
	invalidButton: { borderColor: colors.danger },
}));
