import { type ReactNode, useState } from "react";
import { z } from "zod";
import { TextField } from "@/components/ui/text-field";
import type { DateTimePickerService, PickerProps } from "@/src/services/date-time-picker/types";

const FORMATS = {
	date: { label: "Date (YYYY-MM-DD)", schema: z.iso.date() },
	time: { label: "Time (HH:MM)", schema: z.iso.time({ precision: z.TimePrecision.Minute }) },
};

function TextPicker({ mode, value, onChange, onClose }: PickerProps): ReactNode {
	const [text, setText] = useState(value);
	const { label, schema } = FORMATS[mode];

	function handleChangeText(newText: string): void {
		setText(newText);
		const paddedText = newText.trim().replace(/\b\d\b/g, "0$&");
		if (schema.safeParse(paddedText).success) onChange(paddedText);
	}

	return (
		<TextField
			label={label}
			hint="A phone shows its own picker here."
			value={text}
			autoFocus
			onChangeText={handleChangeText}
			onSubmitEditing={onClose}
		/>
	);
}

export const fakeDateTimePickerService: DateTimePickerService = { Picker: TextPicker };
