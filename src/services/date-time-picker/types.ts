import type DateTimePicker from "@react-native-community/datetimepicker";

export interface PickerProps {
	mode: "date" | "time";
	/** `YYYY-MM-DD` or `HH:mm`, by `mode`. */
	value: string;
	colorScheme: "light" | "dark";
	accentColor: string;
	onChange(value: string): void;
	onClose(): void;
}

export interface DateTimePickerService {
	/** Open for as long as it is mounted: inline on iOS, as a dialog on Android. */
	Picker(props: PickerProps): ReturnType<typeof DateTimePicker>;
}
