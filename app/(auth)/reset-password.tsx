import { newPasswordSchema, type SignInInput } from "@tern/protocol/auth";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { IdentifierField } from "@/components/account/identifier-field";
import { PasswordField } from "@/components/account/password-field";
import { VerificationCodeScreen } from "@/components/account/verification-code-screen";
import { FormScreen } from "@/components/ui/form-screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useServices } from "@/contexts/services-context";
import { useSession } from "@/contexts/session-context";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { requestVerificationCode, resetPassword } from "@/src/actions/auth";
import { createIdentifierSchema } from "@/src/utils/identifier-schema";

const resetFormSchema = z.object({ identifier: createIdentifierSchema(), password: newPasswordSchema });

export default function ResetPasswordRoute(): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const { setClient } = useSession();
	const [unverifiedInput, setUnverifiedInput] = useState<SignInInput>();

	async function requestCode(input: SignInInput): Promise<void> {
		await requestVerificationCode(services, { identifier: input.identifier, purpose: "password_reset" });
		setUnverifiedInput(input);
	}

	const form = useValidatedForm({
		schema: resetFormSchema,
		defaultValues: { identifier: "", password: "" },
		onSubmit: requestCode,
	});

	if (unverifiedInput) {
		return (
			<VerificationCodeScreen
				identifier={unverifiedInput.identifier}
				hint={t("auth.reset.codeHint")}
				onSubmit={async (verificationCode) =>
					setClient(await resetPassword(services, { ...unverifiedInput, verificationCode }))
				}
				onResend={() => requestCode(unverifiedInput)}
				onBack={() => setUnverifiedInput(undefined)}
			/>
		);
	}
	return (
		<FormScreen
			header={<ScreenHeader />}
			title={t("auth.reset.title")}
			subtitle={t("auth.reset.subtitle")}
			form={form}
			submitLabel={t("auth.code.send")}
		>
			<IdentifierField control={form.control} name="identifier" onSubmitEditing={() => form.setFocus("password")} />
			<PasswordField
				control={form.control}
				name="password"
				label={t("auth.reset.newPassword")}
				isNew
				onSubmitEditing={form.submitForm}
			/>
		</FormScreen>
	);
}
