import { changePasswordSchema } from "@tern/protocol/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PasswordField } from "@/components/account/password-field";
import { FormExitGuard } from "@/components/ui/exit-guard";
import { FormScreen } from "@/components/ui/form-screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { changePassword } from "@/src/actions/account-security";
import { showToast } from "@/src/utils/toast";

export default function ChangePasswordRoute(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const form = useValidatedForm({
		schema: changePasswordSchema,
		defaultValues: { password: "", newPassword: "" },
		async onSubmit(input) {
			await changePassword(client, input);
			showToast(t("settings.password.changed"));
		},
	});
	return (
		<FormScreen
			header={<ScreenHeader />}
			title={t("settings.password.title")}
			subtitle={t("settings.password.subtitle")}
			form={form}
			submitLabel={t("common.save")}
		>
			<PasswordField
				control={form.control}
				name="password"
				label={t("settings.password.current")}
				enterKeyHint="next"
				onSubmitEditing={() => form.setFocus("newPassword")}
			/>
			<PasswordField
				control={form.control}
				name="newPassword"
				label={t("settings.password.new")}
				isNew
				onSubmitEditing={form.submitForm}
			/>
			<FormExitGuard control={form.control} />
		</FormScreen>
	);
}
