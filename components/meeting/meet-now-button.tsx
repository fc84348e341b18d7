import { router } from "expo-router";
import Video from "lucide-react-native/icons/video";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { createInstantMeeting } from "@/src/actions/meetings";

export function MeetNowButton(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const creation = useAction(async () => {
		const { linkCode } = await createInstantMeeting(client);
		router.navigate(`/meet/${linkCode}`);
	});
	return (
		<Button
			label={t("meetings.meetNow")}
			icon={Video}
			variant="secondary"
			isBusy={creation.isPending}
			onPress={creation.run}
		/>
	);
}
