import type { ReactNode } from "react";
import { type Control, type FieldValues, type Path, useController } from "react-hook-form";
import { TextField, type TextFieldProps } from "./text-field";

export interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
	control: Control<Input, unknown, Output>;
	name: Path<Input>;
	/** Shown when the schema rejects the value. The schema's own messages are technical. */
	invalidText: string;
}

/** A `TextField` bound to a form from `useValidatedForm`. */
export function FormField<Input extends FieldValues, Output>({
	control,
	name,
	invalidText,
	...props
}: FormFieldProps<Input, Output>): ReactNode {
	const { field, fieldState } = useController({ control, name });
	const errorText = fieldState.error?.type === "server" ? fieldState.error.message : fieldState.error && invalidText;
	return (
		<TextField {...props} ref={field.ref} value={field.value} onChangeText={field.onChange} errorText={errorText} />
	);
}
