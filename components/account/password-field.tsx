import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@tern/protocol/limits";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import { type ReactNode, useState } from "react";
import { type FieldValues, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField, type FormFieldProps } from "@/components/ui/form-field";
import { IconButton } from "@/components/ui/icon-button";

interface PasswordFieldProps<Input extends FieldValues, Output>
	extends Pick<FormFieldProps<Input, Output>, "control" | "name" | "enterKeyHint" | "onSubmitEditing"> {
	label?: string;
	/** The user is choosing a password, not repeating one. */
	isNew?: boolean;
}

export function PasswordField<Input extends FieldValues, Output>({
	label,
	isNew,
	...props
}: PasswordFieldProps<Input, Output>): ReactNode {
	const { t } = useTranslation();
	const [isRevealed, setIsRevealed] = useState(false);
	const password: string = useWatch({ control: props.control, name: props.name });
	const limits = { minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH };
	return (
		<FormField
			enterKeyHint="go"
			{...props}
			label={label ?? t("auth.password.label")}
			icon={Lock}
			hint={isNew ? t("auth.password.hint", limits) : undefined}
			isHintSatisfied={password.length >= MIN_PASSWORD_LENGTH}
			invalidText={isNew ? t("auth.password.invalidNew", limits) : t("auth.password.invalid")}
			secureTextEntry={!isRevealed}
			autoComplete={isNew ? "new-password" : "current-password"}
			autoCapitalize="none"
			autoCorrect={false}
			trailing={
				<IconButton
					icon={isRevealed ? EyeOff : Eye}
					label={t(isRevealed ? "auth.password.hide" : "auth.password.show")}
					variant="plain"
					onPress={() => setIsRevealed(!isRevealed)}
				/>
			}
		/>
	);
}
