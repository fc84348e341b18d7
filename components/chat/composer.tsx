import type { Conversation } from "@tern/protocol/conversations";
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
import { AttachMenuButton } from "./attach-menu-button";

interface ComposerProps {
	conversation: Conversation;
	/** The message that the next one, of any kind, replies to. */
	replyToId?: string;
	onEndReply(): void;
}

export function Composer({ conversation, replyToId, onEndReply }: ComposerProps): ReactNode {
	const conversationId = conversation.id;
	const { t } = useTranslation();
	const client = useClient();
	const { text, changeText, replaceText } = useDraft(conversationId);
	const excessLength = text.trim().length - MAX_MESSAGE_LENGTH;

	/** Returns the `replyToId` for a message that is being sent, and ends the reply. */
	function consumeReplyToId(): string | undefined {
		onEndReply();
		return replyToId;
	}

	function handleSend(): void {
		playHaptic("light");
		replaceText("");
		sendTextMessage(client, conversationId, text, consumeReplyToId()).catch(() => {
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
				<AttachMenuButton conversationId={conversationId} consumeReplyToId={consumeReplyToId} />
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
