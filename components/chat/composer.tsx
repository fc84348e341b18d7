import { MAX_MESSAGE_LENGTH } from "@tern/protocol/limits";
import { hasVisibleCharacter } from "@tern/protocol/text";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/banner";
import { ComposerInput } from "@/components/ui/composer-input";
import { IconButton } from "@/components/ui/icon-button";
import { useClient } from "@/contexts/session-context";
import { useDraft } from "@/hooks/useDraft";
import { sendTextMessage } from "@/src/actions/messages";
import { playHaptic } from "@/src/utils/haptics";
import { showToast } from "@/src/utils/toast";
import { SPACING } from "@/theme/metrics";

interface ComposerProps {
	conversationId: string;
}

export function Composer({ conversationId }: ComposerProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { text, changeText, replaceText } = useDraft(conversationId);
	const excessLength = text.trim().length - MAX_MESSAGE_LENGTH;

	function handleSend(): void {
		playHaptic("light");
		replaceText("");
		sendTextMessage(client, conversationId, text).catch(() => {
			replaceText(text);
			showToast(t("chat.saveFailed"), "error");
		});
	}

	return (
		<View style={styles.composer}>
			{excessLength > 0 && (
				<Banner variant="danger" icon={CircleAlert}>
					{t("chat.tooLong", { count: excessLength, maxLength: MAX_MESSAGE_LENGTH })}
				</Banner>
			)}
			<View style={styles.controls}>
				<ComposerInput label={t("chat.messagePlaceholder")} value={text} onChangeText={changeText} />
				<IconButton
					icon={ArrowUp}
					label={t("chat.send")}
					variant="primary"
					disabled={!hasVisibleCharacter(text) || excessLength > 0}
					onPress={handleSend}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	composer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
	controls: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.md },
});
