import { ApiError } from "@tern/protocol/errors";
import { useState } from "react";
import {
	type DefaultValues,
	type FieldValues,
	type Path,
	type Resolver,
	set,
	type UseFormReturn,
	useForm,
} from "react-hook-form";
import type { ZodType } from "zod";
import { getErrorText } from "@/src/utils/error-text";
import { playHaptic } from "@/src/utils/haptics";
import { useAction } from "./useAction";

interface FormOptions<Input extends FieldValues, Output> {
	schema: ZodType<Output, Input>;
	defaultValues: DefaultValues<Input>;
	onSubmit(values: Output): Promise<unknown>;
}

type ValidatedForm<Input extends FieldValues, Output> = FormSubmission &
	Pick<UseFormReturn<Input, unknown, Output>, "control" | "setFocus" | "setValue">;

export interface FormSubmission {
	submitForm(): Promise<void>;
	isSubmitting: boolean;
	/** A failure that belongs to no field, such as an unreachable server. */
	errorText?: string;
}

/** @hookform/resolvers does the same, but makes Metro bundle a second copy of react-hook-form. */
function createResolver<Input extends FieldValues, Output>(
	schema: ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
	return (values) => {
		const result = schema.safeParse(values);
		if (result.success) return { values: result.data, errors: {} };
		const errors = {};
		// Reversed, so that each field ends up with its first issue.
		for (const { path, code, message } of result.error.issues.reverse())
			set(errors, path.join("."), { type: code, message });
		return { values: {}, errors };
	};
}

/** A form that keeps its values on failure and shows a refusal under the field that the server names. */
export function useValidatedForm<Input extends FieldValues, Output>({
	schema,
	defaultValues,
	onSubmit,
}: FormOptions<Input, Output>): ValidatedForm<Input, Output> {
	const form = useForm<Input, unknown, Output>({ resolver: createResolver(schema), defaultValues });
	const [errorText, setErrorText] = useState<string>();

	function showError(error: unknown): void {
		playHaptic("error");
		const refusedFields = error instanceof ApiError ? Object.keys(error.fields ?? {}) : [];
		const field = refusedFields.find((name): name is Path<Input> => name in form.getValues());
		if (field) form.setError(field, { type: "server", message: getErrorText(error) }, { shouldFocus: true });
		else setErrorText(getErrorText(error));
	}

	const submission = useAction(() => {
		setErrorText(undefined);
		return form.handleSubmit(onSubmit)();
	}, showError);

	const { control, setFocus, setValue } = form;
	return { control, setFocus, setValue, submitForm: submission.run, isSubmitting: submission.isPending, errorText };
}
