import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormExitGuard } from "@/components/ui/exit-guard";
import { FormField } from "@/components/ui/form-field";
import { FormScreen } from "@/components/ui/form-screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { useValidatedForm } from "@/hooks/useValidatedForm";
import { restoreAssistantKey } from "@/src/actions/assistant-recovery";
import { recoveryCodeSchema } from "@/src/utils/recovery-code";

const unlockSchema = z.object({ recoveryCode: recoveryCodeSchema });

export default function JunoUnlockRoute(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const form = useValidatedForm({
		schema: unlockSchema,
		defaultValues: { recoveryCode: "" },
		onSubmit: ({ recoveryCode: encodedKey }) => restoreAssistantKey(client, encodedKey),
	});
	return (
		<FormScreen
			header={<ScreenHeader />}
			title={t("assistant.recovery.enter")}
			subtitle={t("assistant.recovery.enterHint")}
			form={form}
			submitLabel={t("assistant.recovery.unlock")}
		>
			<FormField
				control={form.control}
				name="recoveryCode"
				label={t("assistant.recovery.code")}
				invalidText={t("assistant.recovery.invalid")}
				multiline
				autoFocus
				autoCapitalize="characters"
				autoComplete="off"
				autoCorrect={false}
			/>
			<FormExitGuard control={form.control} />
		</FormScreen>
	);
}
