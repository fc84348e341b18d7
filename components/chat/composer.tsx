import type { Conversation } from "@tern/protocol/conversations";
import { MAX_MESSAGE_LENGTH } from "@tern/protocol/limits";
import { hasVisibleCharacter } from "@tern/protocol/text";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";
import { ComposerEmojiButton, ComposerEmojiPanel } from "@/components/emoji/composer-emoji";
import { MentionSuggestions } from "@/components/groups/mention-suggestions";
import { VoiceComposer } from "@/components/media/voice-composer";
import { SendLaterSheet } from "@/components/send-later/send-later-sheet";
import { Banner } from "@/components/ui/banner";
import { ComposerInput } from "@/components/ui/composer-input";
import { IconButton } from "@/components/ui/icon-button";
import type { ComposerTarget } from "@/contexts/chat-context";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useComposerInsertion } from "@/hooks/useComposerInsertion";
import { useComposerText } from "@/hooks/useComposerText";
import { useEmojiInput } from "@/hooks/useEmojiInput";
import { editMessage } from "@/src/actions/message-changes";
import { sendTextMessage } from "@/src/actions/messages";
import { playHaptic } from "@/src/utils/haptics";
import { runAfterModalDismissal } from "@/src/utils/modal-dismissal";
import { showToast } from "@/src/utils/toast";
import { SPACING } from "@/theme/metrics";
import { AttachMenuButton } from "./attach-menu-button";
import { ComposerTargetBar } from "./composer-target-bar";

interface ComposerProps {
	conversation: Conversation;
	target?: ComposerTarget;
	onClearTarget(): void;
}

export function Composer({ conversation, target, onClearTarget }: ComposerProps): ReactNode {
	const conversationId = conversation.id;
	const { t } = useTranslation();
	const client = useClient();
	const { text, changeText, replaceText } = useComposerText(conversationId, target);
	const inputRef = useRef<TextInput>(null);
	const emojiInput = useEmojiInput(inputRef, text, changeText);
	const [isScheduling, setIsScheduling] = useState(false);
	const isEditing = target?.mode === "edit";
	const excessLength = text.trim().length - MAX_MESSAGE_LENGTH;

	useEffect(() => {
		if (target) return runAfterModalDismissal(() => inputRef.current?.focus());
	}, [target]);

	useComposerInsertion(conversationId, (insertedText) => replaceText(`${text.trimEnd()} ${insertedText}`.trimStart()));

	const edit = useAction(async ({ messageId, expiresAt = null }: ComposerTarget) => {
		await editMessage(client, { id: messageId, conversationId, expiresAt }, text);
		onClearTarget();
	});

	/** Returns the `replyToId` for a message that is being sent, and ends the reply. */
	function consumeReplyToId(): string | undefined {
		if (target?.mode !== "reply") return undefined;
		onClearTarget();
		return target.messageId;
	}

	function handleSend(): void {
		playHaptic("light");
		replaceText("");
		sendTextMessage(client, conversationId, text, consumeReplyToId()).catch(() => {
			replaceText(text);
			showToast(t("chat.saveFailed"), "error");
		});
	}

	function renderSendLater(onClose: () => void): ReactNode {
		function handleScheduled(): void {
			replaceText("");
			onClearTarget();
		}
		return (
			<SendLaterSheet
				conversationId={conversationId}
				draftText={text}
				replyToId={target?.messageId}
				onScheduled={handleScheduled}
				onClose={onClose}
			/>
		);
	}

	return (
		<View style={styles.composer}>
			{excessLength > 0 && (
				<Banner variant="danger" icon={CircleAlert}>
					{t("chat.tooLong", { count: excessLength, maxLength: MAX_MESSAGE_LENGTH })}
				</Banner>
			)}
			<MentionSuggestions
				conversation={conversation}
				text={text}
				cursorIndex={emojiInput.cursorIndex}
				onChangeText={changeText}
			/>
			{target && <ComposerTargetBar conversationId={conversationId} target={target} onCancel={onClearTarget} />}
			<VoiceComposer
				conversationId={conversationId}
				consumeReplyToId={consumeReplyToId}
				sendButton={
					(isEditing || hasVisibleCharacter(text)) && (
						<IconButton
							icon={isEditing ? Check : ArrowUp}
							label={t(isEditing ? "common.save" : "chat.send")}
							variant="primary"
							disabled={!hasVisibleCharacter(text) || excessLength > 0}
							onPress={isEditing ? () => edit.run(target) : handleSend}
							onLongPress={isEditing ? undefined : () => setIsScheduling(true)}
						/>
					)
				}
			>
				<AttachMenuButton
					conversation={conversation}
					consumeReplyToId={consumeReplyToId}
					renderSendLater={isEditing ? undefined : renderSendLater}
				/>
				<ComposerInput
					ref={inputRef}
					label={t("chat.messagePlaceholder")}
					value={text}
					onChangeText={changeText}
					{...emojiInput.inputProps}
					trailing={<ComposerEmojiButton emojiInput={emojiInput} />}
				/>
			</VoiceComposer>
			<ComposerEmojiPanel emojiInput={emojiInput} />
			{isScheduling && renderSendLater(() => setIsScheduling(false))}
		</View>
	);
}

const styles = StyleSheet.create({
	composer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
