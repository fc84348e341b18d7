import DateTimePicker from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import type { DateTimePickerService } from "./types";

// The picker runs in UTC, which has no daylight-saving gaps, so it returns the wall-clock value unadjusted.
export const nativeDateTimePickerService: DateTimePickerService = {
	Picker({ mode, value, colorScheme, accentColor, onChange, onClose }) {
		const isDate = mode === "date";
		const commonProps = {
			mode,
			timeZoneName: "UTC",
			value: new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
			onValueChange(_event: unknown, date: Date): void {
				if (Platform.OS === "android") onClose();
				onChange(isDate ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16));
			},
		};
		if (Platform.OS === "android") return <DateTimePicker {...commonProps} onDismiss={onClose} />;
		return (
			<DateTimePicker
				{...commonProps}
				display={isDate ? "inline" : "spinner"}
				themeVariant={colorScheme}
				accentColor={accentColor}
			/>
		);
	},
};
