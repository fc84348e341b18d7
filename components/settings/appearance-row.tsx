import Contrast from "lucide-react-native/icons/contrast";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectRow } from "@/components/ui/select-row";
import { useClient } from "@/contexts/session-context";
import { useStoreValue } from "@/hooks/useStore";
import { setAppearance } from "@/src/actions/account";
import type { Appearance } from "@/src/stores/schema";

const APPEARANCES: Appearance[] = ["system", "light", "dark"];

export function AppearanceRow(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	return (
		<SelectRow
			icon={Contrast}
			title={t("settings.appearance.title")}
			options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
			value={useStoreValue(client.stores.appearance)}
			onChange={(appearance) => setAppearance(client, appearance)}
		/>
	);
}
