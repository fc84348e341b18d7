import { router } from "expo-router";
import Pin from "lucide-react-native/icons/pin";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { JunoAvatar } from "@/components/assistant/juno-avatar";
import { Icon } from "@/components/ui/icon";
import { PressableRow } from "@/components/ui/pressable-row";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { getFirstName } from "@/src/utils/names";
import { CHAT_AVATAR_SIZE, ChatRowLayout } from "./chat-row-layout";

export function JunoRow(): ReactNode {
	const { t } = useTranslation();
	const user = useCurrentUser();
	return (
		<PressableRow onPress={() => router.navigate("/juno")}>
			<ChatRowLayout
				avatar={<JunoAvatar size={CHAT_AVATAR_SIZE} />}
				title={t("chatList.junoName")}
				titleMark={<Tag label={t("chatList.junoTag")} />}
				preview={
					<Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
						{t("chatList.junoGreeting", { name: getFirstName(user) })}
					</Text>
				}
				badge={<Icon icon={Pin} color="borderStrong" size={16} isFilled />}
			/>
		</PressableRow>
	);
}
