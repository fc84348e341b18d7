import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoticeCard } from "@/components/ui/notice-card";
import { useServices } from "@/contexts/services-context";

/** Shown on Android until the user lets Tern use the phone's call screen. */
export function SystemScreenCard(): ReactNode {
	const { t } = useTranslation();
	const { systemCalls } = useServices();
	// Like every active query, this one runs again when the user returns from Settings.
	const { data: isEnabled, refetch } = useQuery({
		queryKey: ["calls", "systemScreen"],
		queryFn: systemCalls.isEnabled,
	});

	async function requestAccess(): Promise<void> {
		await systemCalls.requestAccess();
		await refetch();
	}

	if (isEnabled !== false) return null;
	return (
		<NoticeCard
			title={t("calls.systemScreen.title")}
			message={t("calls.systemScreen.message")}
			actionLabel={t("calls.systemScreen.enable")}
			onAction={requestAccess}
		/>
	);
}
