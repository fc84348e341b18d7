import { passwordSchema } from "@tern/protocol/auth";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { IdentifierField } from "@/components/account/identifier-field";
import { PasswordField } from "@/components/account/password-field";
import { AppIcon } from "@/components/onboarding/app-icon";
import { PromptLink } from "@/components/onboarding/prompt-link";
import { Button } from "@/components/ui/button";
import { FormScreen } from "@/components/ui/form-screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useServices } from "@/contexts/services-context";
import { useSession } from "@/contexts/session-context";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { signIn } from "@/src/actions/auth";
import { createIdentifierSchema } from "@/src/utils/identifier-schema";

const signInFormSchema = z.object({ identifier: createIdentifierSchema(), password: passwordSchema });

export default function SignInRoute(): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const { setClient } = useSession();
	const form = useValidatedForm({
		schema: signInFormSchema,
		defaultValues: { identifier: "", password: "" },
		onSubmit: async (input) => setClient(await signIn(services, input)),
	});

	return (
		<FormScreen
			header={<ScreenHeader />}
			illustration={<AppIcon />}
			title={t("auth.signIn.title")}
			subtitle={t("auth.signIn.subtitle")}
			form={form}
			submitLabel={t("auth.signIn.submit")}
			belowButton={
				<PromptLink
					prompt={t("auth.signIn.noAccount")}
					label={t("auth.welcome.createAccount")}
					onPress={() => router.replace("/sign-up")}
				/>
			}
		>
			<IdentifierField control={form.control} name="identifier" onSubmitEditing={() => form.setFocus("password")} />
			<PasswordField control={form.control} name="password" onSubmitEditing={form.submitForm} />
			<Button
				label={t("auth.signIn.forgotPassword")}
				variant="link"
				size="small"
				onPress={() => router.navigate("/reset-password")}
				style={styles.forgotPassword}
			/>
		</FormScreen>
	);
}

const styles = StyleSheet.create({
	forgotPassword: { alignSelf: "flex-start" },
});
