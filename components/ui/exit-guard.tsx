import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { type Control, type FieldValues, useFormState } from "react-hook-form";
import { navigateBack } from "./back-button";
import { DiscardGuard } from "./discard-guard";

interface ExitGuardProps {
	hasChanges?: boolean;
	isSaved: boolean;
}

/**
 * Asks before unsaved changes are discarded, and closes the screen once they are saved.
 * Unlike a `navigateBack` after the request, it cannot close a screen that the user has moved to in the meantime.
 */
export function ExitGuard({ hasChanges = false, isSaved }: ExitGuardProps): ReactNode {
	const isFocused = useIsFocused();
	useEffect(() => {
		if (isSaved && isFocused) navigateBack();
	}, [isSaved, isFocused]);
	return <DiscardGuard hasChanges={hasChanges && !isSaved} />;
}

interface FormExitGuardProps<Input extends FieldValues, Output> {
	control: Control<Input, unknown, Output>;
}

/** An `ExitGuard` for a form from `useValidatedForm`. */
export function FormExitGuard<Input extends FieldValues, Output>({
	control,
}: FormExitGuardProps<Input, Output>): ReactNode {
	const { isDirty, isSubmitSuccessful } = useFormState({ control });
	return <ExitGuard hasChanges={isDirty} isSaved={isSubmitSuccessful} />;
}
