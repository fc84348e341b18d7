import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DiscardGuard } from "@/components/ui/discard-guard";
import { IconButton } from "@/components/ui/icon-button";
import type { ComposerTarget } from "@/contexts/chat-context";
import { SPACING } from "@/theme/metrics";
import { MessageQuote } from "./message-quote";

interface ComposerTargetBarProps {
	conversationId: string;
	target: ComposerTarget;
	onCancel(): void;
}

/** Shows, above the text field, which message is being replied to or edited. */
export function ComposerTargetBar({ conversationId, target, onCancel }: ComposerTargetBarProps): ReactNode {
	const { t } = useTranslation();
	const isEditing = target.mode === "edit";
	return (
		<View style={styles.bar}>
			<View style={styles.quote}>
				<MessageQuote
					conversationId={conversationId}
					messageId={target.messageId}
					title={isEditing ? t("chat.editing") : undefined}
				/>
			</View>
			<IconButton
				icon={X}
				label={t(isEditing ? "chat.cancelEdit" : "chat.cancelReply")}
				variant="plain"
				onPress={onCancel}
			/>
			<DiscardGuard hasChanges={isEditing} />
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
	quote: { flex: 1 },
});
