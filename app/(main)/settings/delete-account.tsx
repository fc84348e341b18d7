import { deleteAccountSchema } from "@tern/protocol/auth";
import CreditCard from "lucide-react-native/icons/credit-card";
import Eraser from "lucide-react-native/icons/eraser";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { PasswordField } from "@/components/account/password-field";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { FormScreen } from "@/components/ui/form-screen";
import { ListRow } from "@/components/ui/list-row";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { deleteAccount } from "@/src/actions/account-security";

const CONSEQUENCES = [
	{ name: "content", icon: Eraser },
	{ name: "groups", icon: Users },
	{ name: "subscription", icon: CreditCard },
] as const;

export default function DeleteAccountRoute(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [isConfirming, setIsConfirming] = useState(false);
	const form = useValidatedForm({
		schema: deleteAccountSchema,
		defaultValues: { password: "" },
		onSubmit: ({ password }) => deleteAccount(client, password),
	});
	const hasPassword = useWatch({ control: form.control, name: "password" }) !== "";

	async function requestConfirmation(): Promise<void> {
		// Submitting an empty form only shows the field's error.
		if (!hasPassword) return form.submitForm();
		Keyboard.dismiss();
		setIsConfirming(true);
	}

	return (
		<FormScreen
			header={<ScreenHeader />}
			title={t("settings.deletion.title")}
			subtitle={t("settings.deletion.subtitle")}
			form={{ ...form, submitForm: requestConfirmation }}
			submitLabel={t("common.continue")}
		>
			<Card>
				{CONSEQUENCES.map(({ name, icon }) => (
					<ListRow
						key={name}
						icon={icon}
						title={t(`settings.deletion.${name}.title`)}
						subtitle={t(`settings.deletion.${name}.body`)}
					/>
				))}
			</Card>
			<PasswordField control={form.control} name="password" onSubmitEditing={requestConfirmation} />
			{isConfirming && (
				<ConfirmDialog
					title={t("settings.deletion.confirmTitle")}
					message={t("settings.deletion.confirmMessage")}
					confirmLabel={t("settings.deletion.confirm")}
					isDestructive
					onConfirm={form.submitForm}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</FormScreen>
	);
}
