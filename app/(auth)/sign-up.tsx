import { newPasswordSchema, type SignUpInput } from "@tern/protocol/auth";
import { parseIdentifier } from "@tern/protocol/identifiers";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { IdentifierField } from "@/components/account/identifier-field";
import { PasswordField } from "@/components/account/password-field";
import { VerificationCodeScreen } from "@/components/account/verification-code-screen";
import { AppIcon } from "@/components/onboarding/app-icon";
import { LegalNotice } from "@/components/onboarding/legal-notice";
import { PromptLink } from "@/components/onboarding/prompt-link";
import { StepHeader } from "@/components/onboarding/step-header";
import { navigateBack } from "@/components/ui/back-button";
import { FormScreen } from "@/components/ui/form-screen";
import { useServices } from "@/contexts/services-context";
import { useSession } from "@/contexts/session-context";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { requestVerificationCode, signUp } from "@/src/actions/auth";
import { createIdentifierSchema } from "@/src/utils/identifier-schema";

const signUpFormSchema = z.object({ identifier: createIdentifierSchema(), password: newPasswordSchema });

export default function SignUpRoute(): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const { setClient } = useSession();
	const [unverifiedInput, setUnverifiedInput] = useState<SignUpInput>();

	async function createAccount(input: SignUpInput): Promise<void> {
		setClient(await signUp(services, input));
	}

	async function requestCode(input: SignUpInput): Promise<void> {
		await requestVerificationCode(services, { identifier: input.identifier, purpose: "signup" });
		setUnverifiedInput(input);
	}

	const form = useValidatedForm({
		schema: signUpFormSchema,
		defaultValues: { identifier: "", password: "" },
		onSubmit: (input) =>
			parseIdentifier(input.identifier)?.kind === "phone" ? requestCode(input) : createAccount(input),
	});

	if (unverifiedInput) {
		return (
			<VerificationCodeScreen
				identifier={unverifiedInput.identifier}
				onSubmit={(verificationCode) => createAccount({ ...unverifiedInput, verificationCode })}
				onResend={() => requestCode(unverifiedInput)}
				onBack={() => setUnverifiedInput(undefined)}
			/>
		);
	}
	return (
		<FormScreen
			header={<StepHeader step={1} onBack={navigateBack} />}
			illustration={<AppIcon />}
			title={t("auth.signUp.title")}
			subtitle={t("auth.signUp.subtitle")}
			form={form}
			submitLabel={t("common.continue")}
			aboveButton={<LegalNotice />}
			belowButton={
				<PromptLink
					prompt={t("auth.signUp.haveAccount")}
					label={t("auth.signIn.submit")}
					onPress={() => router.replace("/sign-in")}
				/>
			}
		>
			<IdentifierField control={form.control} name="identifier" onSubmitEditing={() => form.setFocus("password")} />
			<PasswordField control={form.control} name="password" isNew onSubmitEditing={form.submitForm} />
		</FormScreen>
	);
}
