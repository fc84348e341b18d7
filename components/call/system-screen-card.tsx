import { useQuery } from "@tanstack/react-query";
import PhoneIncoming from "lucide-react-native/icons/phone-incoming";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useServices } from "@/contexts/services-context";
import { useAction } from "@/hooks/useAction";

/** Shown on Android until the user lets Tern use the phone's call screen. */
export function SystemScreenCard(): ReactNode {
	const { t } = useTranslation();
	const { systemCalls } = useServices();
	// Like every active query, this one runs again when the user returns from Settings.
	const { data: isEnabled, refetch } = useQuery({
		queryKey: ["calls", "systemScreen"],
		queryFn: systemCalls.isEnabled,
	});
	const enable = useAction(async () => {
		await systemCalls.requestAccess();
		await refetch();
	});

	if (isEnabled !== false) return null;
	return (
		<Card>
			<ListRow
				icon={PhoneIncoming}
				title={t("calls.systemScreen.title")}
				subtitle={t("calls.systemScreen.message")}
				trailing={<Button label={t("calls.systemScreen.enable")} size="small" onPress={enable.run} />}
			/>
		</Card>
	);
}
