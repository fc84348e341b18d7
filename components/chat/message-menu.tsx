import type { Conversation } from "@tern/protocol/conversations";
import { type ReactNode, useLayoutEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmojiSheet } from "@/components/emoji/emoji-sheet";
import { Overlay } from "@/components/ui/overlay";
import type { MessageRow } from "@/src/utils/chat-rows";
import { isActionableMessage } from "@/src/utils/messages";
import { MOTION, SPACING } from "@/theme/metrics";
import { LiftedBubble } from "./lifted-bubble";
import { MessageActionList } from "./message-action-list";
import { type MessageAction, useMessageActions } from "./message-actions";
import type { MenuTarget } from "./message-item";
import { useToggleReaction } from "./message-reactions";
import { ReactionBar } from "./reaction-bar";

/** The reaction bar with the gap under it. */
const REACTION_BAR_HEIGHT = 64;

interface MessageMenuProps {
	conversation: Conversation;
	row: MessageRow;
	/** The bubble in the list. Its lifted copy is drawn over it, or higher when the menu needs the room. */
	target: MenuTarget;
	onClose(): void;
}

export function MessageMenu({
	conversation,
	row,
	target: { bubbleRef, setIsLifted },
	onClose,
}: MessageMenuProps): ReactNode {
	const { message, status } = row;
	const insets = useSafeAreaInsets();
	const actions = useMessageActions(conversation, message);
	const toggleReaction = useToggleReaction(message);
	const [overlayLabel, setOverlayLabel] = useState<string>();
	const [isEmojiSheetOpen, setIsEmojiSheetOpen] = useState(false);
	const [bubbleFrame, setBubbleFrame] = useState<{ y: number; width: number }>();
	const progress = useSharedValue(0);
	const animatedStyle = useAnimatedStyle(() => ({
		opacity: progress.get(),
		transform: [{ scale: 0.94 + 0.06 * progress.get() }],
	}));

	useLayoutEffect(() => {
		bubbleRef.current?.measureInWindow((_x, y, width) => setBubbleFrame({ y, width: Math.ceil(width) }));
		progress.set(withSpring(1, MOTION.spring));
	}, [bubbleRef, progress]);

	function handleAction(action: MessageAction): void {
		if (action.renderOverlay) setOverlayLabel(action.label);
		else onClose();
		action.onPress?.();
	}

	function handleReaction(emojiCode: string): void {
		onClose();
		toggleReaction(emojiCode);
	}

	// Looked up on every render, so that the overlay shows the current message.
	const overlayAction = actions.find((action) => action.label === overlayLabel);
	if (overlayAction) return overlayAction.renderOverlay?.(onClose);
	if (isEmojiSheetOpen) return <EmojiSheet onSelect={handleReaction} onClose={onClose} />;

	const canReact = isActionableMessage(message) && !conversation.isPeerBlocked;
	const paddingTop = insets.top + SPACING.md;
	const spacerHeight = Math.max(0, (bubbleFrame?.y ?? 0) - paddingTop - (canReact ? REACTION_BAR_HEIGHT : 0));
	return (
		<Overlay onClose={onClose} style={{ paddingTop }}>
			<View style={[styles.spacer, { maxHeight: spacerHeight }]} />
			<Animated.View
				pointerEvents="box-none"
				style={[styles.column, status && styles.ownColumn, { marginBottom: insets.bottom + SPACING.lg }, animatedStyle]}
			>
				{canReact && (
					<ReactionBar
						selectedCode={message.ownReaction}
						onSelect={handleReaction}
						onShowAll={() => setIsEmojiSheetOpen(true)}
					/>
				)}
				<LiftedBubble row={row} width={bubbleFrame?.width} setIsLifted={setIsLifted} />
				<MessageActionList actions={actions} onSelect={handleAction} />
			</Animated.View>
		</Overlay>
	);
}

const styles = StyleSheet.create({
	spacer: { flexGrow: 1, pointerEvents: "none" },
	column: { flexShrink: 1, alignItems: "flex-start", gap: SPACING.md, paddingHorizontal: SPACING.lg },
	ownColumn: { alignItems: "flex-end" },
});
