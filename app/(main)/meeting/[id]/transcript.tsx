import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TranscriptList } from "@/components/meeting/results/transcript-list";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";

export default function TranscriptRoute(): ReactNode {
	const { t } = useTranslation();
	const { id } = useLocalSearchParams<{ id: string }>();
	return (
		<Screen>
			<ScreenHeader title={t("meetings.results.transcript")} />
			<TranscriptList meetingId={id} />
		</Screen>
	);
}
