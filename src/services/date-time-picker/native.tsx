import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import type { DateTimePickerService, PickerProps } from "./types";

/** UTC has no daylight-saving gaps, so the picker returns the wall-clock value unadjusted. */
const TIME_ZONE = "UTC";

function parseValue(mode: PickerProps["mode"], value: string): Date {
	return new Date(mode === "date" ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatValue(mode: PickerProps["mode"], date: Date): string {
	return mode === "date" ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

function InlinePicker({ mode, value, colorScheme, accentColor, onChange }: PickerProps): ReactNode {
	return (
		<DateTimePicker
			mode={mode}
			timeZoneName={TIME_ZONE}
			value={parseValue(mode, value)}
			display={mode === "date" ? "inline" : "spinner"}
			themeVariant={colorScheme}
			accentColor={accentColor}
			onValueChange={(_event, date) => onChange(formatValue(mode, date))}
		/>
	);
}

/** Opens the dialog once. The library's component resets the user's selection whenever a callback prop changes. */
function DialogPicker({ mode, value, onChange, onClose }: PickerProps): null {
	const reportValue = useEffectEvent((date: Date) => {
		onClose();
		onChange(formatValue(mode, date));
	});
	const openDialog = useEffectEvent(() =>
		DateTimePickerAndroid.open({
			mode,
			timeZoneName: TIME_ZONE,
			value: parseValue(mode, value),
			onValueChange: (_event, date) => reportValue(date),
			onDismiss: onClose,
		}),
	);
	useEffect(() => {
		openDialog();
		return () => void DateTimePickerAndroid.dismiss(mode);
	}, [mode]);
	return null;
}

export const nativeDateTimePickerService: DateTimePickerService = {
	Picker: Platform.OS === "android" ? DialogPicker : InlinePicker,
};
