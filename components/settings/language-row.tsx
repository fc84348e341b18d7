import { LANGUAGE_PREFERENCES, type LanguagePreference } from "@tern/protocol/languages";
import Languages from "lucide-react-native/icons/languages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectRow } from "@/components/ui/select-row";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { updateAccount } from "@/src/actions/account";

export function LanguageRow(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const update = useAction((languagePreference: LanguagePreference) => updateAccount(client, { languagePreference }));
	return (
		<SelectRow
			icon={Languages}
			title={t("settings.language.title")}
			message={t("settings.language.translationNotice")}
			options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
			value={useCurrentUser().languagePreference}
			onChange={update.run}
		/>
	);
}
