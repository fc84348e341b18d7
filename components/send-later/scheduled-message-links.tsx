import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { useScheduledMessages } from "@/hooks/useScheduledMessages";

interface ScheduledMessagesButtonProps {
	conversationId: string;
}

/** Above a chat's composer while the chat has scheduled messages. */
export function ScheduledMessagesButton({ conversationId }: ScheduledMessagesButtonProps): ReactNode {
	const { t } = useTranslation();
	const count = useScheduledMessages(conversationId).data?.length;
	if (!count) return null;
	return (
		<Button
			label={t("planning.sendLater.count", { count })}
			icon={Clock}
			variant="link"
			size="small"
			onPress={() => router.navigate({ pathname: "/scheduled-messages", params: { conversationId } })}
			style={styles.button}
		/>
	);
}

/** In the chat list, because the user may no longer have the chat of a refused message. */
export function RefusedScheduledMessagesRow(): ReactNode {
	const { t } = useTranslation();
	const count = useScheduledMessages(undefined).data?.filter(({ errorCode }) => errorCode).length;
	if (!count) return null;
	return (
		<ListRow
			icon={CircleAlert}
			color="danger"
			title={t("planning.sendLater.refusedCount", { count })}
			hasChevron
			onPress={() => router.navigate("/scheduled-messages")}
		/>
	);
}

const styles = StyleSheet.create({
	button: { alignSelf: "flex-end" },
});
