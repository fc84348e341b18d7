import { passwordSchema, type RequestIdentifierCodeInput } from "@tern/protocol/auth";
import { type Identifier, parseIdentifier } from "@tern/protocol/identifiers";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { ExitGuard } from "@/components/ui/exit-guard";
import { FormScreen } from "@/components/ui/form-screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { confirmIdentifier, requestIdentifierCode } from "@/src/actions/account";
import { createIdentifierSchema } from "@/src/utils/identifier-schema";
import { showToast } from "@/src/utils/toast";
import { IdentifierField } from "./identifier-field";
import { PasswordField } from "./password-field";
import { VerificationCodeScreen } from "./verification-code-screen";

interface IdentifierFormProps {
	kind: Identifier["kind"];
}

/** Adds, changes or confirms the account's email address or phone number. */
export function IdentifierForm({ kind }: IdentifierFormProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { email, emailConfirmed } = useCurrentUser();
	const [codeRequest, setCodeRequest] = useState<RequestIdentifierCodeInput>();
	const [isConfirmed, setIsConfirmed] = useState(false);
	const form = useValidatedForm({
		schema: z
			.object({ identifier: createIdentifierSchema(kind), password: passwordSchema.or(z.literal("")) })
			.refine(({ identifier, password }) => identifier === email || password !== "", { path: ["password"] }),
		defaultValues: { identifier: kind === "email" && !emailConfirmed ? (email ?? "") : "", password: "" },
		async onSubmit({ identifier, password }) {
			const request = { identifier, password: password || undefined };
			await requestIdentifierCode(client, request);
			setCodeRequest(request);
		},
	});
	const isCurrentEmail = parseIdentifier(useWatch({ control: form.control, name: "identifier" }))?.value === email;

	async function handleCode(identifier: string, verificationCode: string): Promise<void> {
		await confirmIdentifier(client, { identifier, verificationCode });
		showToast(t(`settings.${kind}.confirmed`));
		setIsConfirmed(true);
	}

	if (codeRequest) {
		return (
			<>
				<VerificationCodeScreen
					identifier={codeRequest.identifier}
					onSubmit={(code) => handleCode(codeRequest.identifier, code)}
					onResend={() => requestIdentifierCode(client, codeRequest)}
					onBack={() => setCodeRequest(undefined)}
				/>
				<ExitGuard isSaved={isConfirmed} />
			</>
		);
	}
	return (
		<FormScreen
			header={<ScreenHeader />}
			title={t(`settings.${kind}.title`)}
			subtitle={t(`settings.${kind}.subtitle`)}
			form={form}
			submitLabel={t("auth.code.send")}
		>
			<IdentifierField
				control={form.control}
				name="identifier"
				fixedKind={kind}
				onSubmitEditing={isCurrentEmail ? form.submitForm : () => form.setFocus("password")}
			/>
			{!isCurrentEmail && <PasswordField control={form.control} name="password" onSubmitEditing={form.submitForm} />}
		</FormScreen>
	);
}
