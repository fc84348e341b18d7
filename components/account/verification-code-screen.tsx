import { verificationCodeSchema } from "@tern/protocol/auth";
import { formatIdentifier } from "@tern/protocol/identifiers";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { FormField } from "@/components/ui/form-field";
import { FormScreen } from "@/components/ui/form-screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useAction } from "@/hooks/useAction";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { showToast } from "@/src/utils/toast";

const codeFormSchema = z.object({ verificationCode: verificationCodeSchema });

interface VerificationCodeScreenProps {
	identifier: string;
	hint?: string;
	onSubmit(verificationCode: string): Promise<void>;
	onResend(): Promise<void>;
	onBack(): void;
}

/** The second step of every flow that proves an email address or phone number. */
export function VerificationCodeScreen({
	identifier,
	hint,
	onSubmit,
	onResend,
	onBack,
}: VerificationCodeScreenProps): ReactNode {
	const { t } = useTranslation();
	const form = useValidatedForm({
		schema: codeFormSchema,
		defaultValues: { verificationCode: "" },
		onSubmit: ({ verificationCode }) => onSubmit(verificationCode),
	});
	const resend = useAction(async () => {
		await onResend();
		showToast(t("auth.code.resent"));
	});
	useHardwareBack(onBack);

	return (
		<FormScreen
			header={<ScreenHeader onBack={onBack} />}
			title={t("auth.code.title")}
			subtitle={t("auth.code.subtitle", { recipient: formatIdentifier(identifier) })}
			form={form}
			submitLabel={t("auth.code.submit")}
			belowButton={
				<Button label={t("auth.code.resend")} variant="link" isBusy={resend.isPending} onPress={resend.run} />
			}
		>
			<FormField
				control={form.control}
				name="verificationCode"
				label={t("auth.code.label")}
				icon={KeyRound}
				hint={hint}
				invalidText={t("auth.code.invalid")}
				inputMode="numeric"
				autoComplete="one-time-code"
				enterKeyHint="done"
				autoFocus
				onSubmitEditing={form.submitForm}
			/>
		</FormScreen>
	);
}
