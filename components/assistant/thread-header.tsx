import ChevronDown from "lucide-react-native/icons/chevron-down";
import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeX from "lucide-react-native/icons/volume-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BackButton, navigateBack } from "@/components/ui/back-button";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { PressableScale } from "@/components/ui/pressable-scale";
import { HeaderRow } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useStoreValue } from "@/hooks/useStore";
import { setSpeakerOn } from "@/src/actions/assistant-speech";
import type { AssistantThread } from "@/src/utils/assistant-cipher";
import { playHaptic } from "@/src/utils/haptics";
import { SPACING } from "@/theme/metrics";
import { QuotaBadge } from "./quota-badge";
import { ThreadMenu } from "./thread-menu";

interface ThreadHeaderProps {
	/** Undefined before the first question. */
	thread?: AssistantThread;
}

export function ThreadHeader({ thread }: ThreadHeaderProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const isSpeakerOn = useStoreValue(client.stores.assistant.isSpeakerOn);
	const [isMenuOpen, setIsMenuOpen] = useState(false);

	function toggleSpeaker(): void {
		playHaptic("selection");
		setSpeakerOn(client, !isSpeakerOn);
	}

	return (
		<HeaderRow>
			<BackButton variant="elevated" />
			<View style={styles.titles}>
				{thread ? (
					<PressableScale
						aria-label={t("assistant.topics.options", { topic: thread.topic })}
						hitSlop={SPACING.lg}
						onPress={() => setIsMenuOpen(true)}
						style={styles.titleButton}
					>
						<Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
							{thread.topic}
						</Text>
						<Icon icon={ChevronDown} color="textSecondary" size={16} />
					</PressableScale>
				) : (
					<Text role="heading" variant="bodyStrong">
						{t("assistant.topics.new")}
					</Text>
				)}
				<QuotaBadge variant="subtitle" />
			</View>
			<IconButton
				icon={isSpeakerOn ? Volume2 : VolumeX}
				label={t("assistant.voice.speaker")}
				role="switch"
				aria-checked={isSpeakerOn}
				variant={isSpeakerOn ? "primary" : "elevated"}
				onPress={toggleSpeaker}
			/>
			{isMenuOpen && thread && (
				<ThreadMenu thread={thread} onDeleted={navigateBack} onClose={() => setIsMenuOpen(false)} />
			)}
		</HeaderRow>
	);
}

const styles = StyleSheet.create({
	titles: { flex: 1, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
	titleButton: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: SPACING.xxs },
	title: { flexShrink: 1 },
});
