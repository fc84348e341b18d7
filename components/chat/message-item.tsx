import { memo, type ReactNode, type RefObject, use, useLayoutEffect, useRef, useState } from "react";
import { View } from "react-native";
import Animated, { FadeIn, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { MessageAnnotation } from "@/components/assistant/message-annotation";
import { SENDER_COLUMN_WIDTH, SenderAvatar } from "@/components/groups/message-sender";
import { SetComposerTargetContext } from "@/contexts/chat-context";
import type { ConsumeArrival } from "@/hooks/useChatArrivals";
import { isActionableMessage } from "@/src/utils/messages";
import { MOTION, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { MessageBubble, type MessageBubbleProps } from "./message-bubble";
import { MessageMenuTrigger } from "./message-menu-trigger";
import { MessageReactions } from "./message-reactions";
import { SendFailure } from "./send-failure";
import { SwipeToReply } from "./swipe-to-reply";

const ARRIVAL_DURATION_MS = 200;
const ARRIVAL_DISTANCE = 12;

export interface MenuTarget {
	rowKey: string;
	bubbleRef: RefObject<View | null>;
	/** Hides the row while the menu draws a copy of its bubble. */
	setIsLifted(isLifted: boolean): void;
}

interface MessageItemProps extends MessageBubbleProps {
	rowKey: string;
	canReply: boolean;
	isHighlighted: boolean;
	consumeArrival: ConsumeArrival;
	onOpenMenu(target: MenuTarget): void;
}

/** One message's row. Its props are primitives and stored records, so only a changed row re-renders. */
export const MessageItem = memo(function MessageItem({
	rowKey,
	canReply,
	isHighlighted,
	consumeArrival,
	onOpenMenu,
	...bubbleProps
}: MessageItemProps): ReactNode {
	const styles = useStyles();
	const { message, status, isRunStart, showsSender, showsAvatar } = bubbleProps;
	const isOwn = status !== undefined;
	const bubbleRef = useRef<View>(null);
	const [isLifted, setIsLifted] = useState(false);
	const setComposerTarget = use(SetComposerTargetContext);
	const handleReply =
		canReply && isActionableMessage(message)
			? () => setComposerTarget({ mode: "reply", messageId: message.id })
			: undefined;

	const arrivalProgress = useSharedValue(1);
	const arrivalStyle = useAnimatedStyle(() => ({
		opacity: arrivalProgress.get(),
		transform: [{ translateY: (1 - arrivalProgress.get()) * ARRIVAL_DISTANCE }],
	}));
	useLayoutEffect(() => {
		if (!consumeArrival(message)) return;
		arrivalProgress.set(0);
		arrivalProgress.set(withTiming(1, { duration: ARRIVAL_DURATION_MS }));
	}, [message, consumeArrival, arrivalProgress]);

	return (
		<Animated.View role="listitem" style={[isRunStart ? styles.runStartRow : styles.row, arrivalStyle]}>
			<View style={isLifted && styles.liftedRow}>
				{isHighlighted && <Animated.View entering={FadeIn.duration(MOTION.fadeMs)} style={styles.highlight} />}
				<SwipeToReply
					onReply={handleReply}
					style={[styles.content, isOwn && styles.ownContent, showsSender && styles.indentedContent]}
				>
					<MessageMenuTrigger
						ref={bubbleRef}
						hasControls={message.kind !== "text" || message.replyToId !== null}
						body={message.body ?? ""}
						onOpenMenu={() => onOpenMenu({ rowKey, bubbleRef, setIsLifted })}
						onReply={handleReply}
					>
						<MessageBubble {...bubbleProps} />
						{showsAvatar && <SenderAvatar userId={message.senderId} />}
					</MessageMenuTrigger>
					{message.reactions.length > 0 && <MessageReactions key={message.id} message={message} isOwn={isOwn} />}
					<MessageAnnotation message={message} />
					{status === "failed" && <SendFailure clientId={message.clientId} />}
				</SwipeToReply>
			</View>
		</Animated.View>
	);
});

const useStyles = createStylesHook((colors) => ({
	row: { paddingTop: SPACING.xxs },
	runStartRow: { paddingTop: SPACING.md },
	liftedRow: { opacity: 0 },
	content: { alignItems: "flex-start", paddingHorizontal: SPACING.lg },
	indentedContent: { paddingLeft: SPACING.lg + SENDER_COLUMN_WIDTH },
	ownContent: { alignItems: "flex-end" },
	highlight: {
		position: "absolute",
		top: -SPACING.xxs,
		bottom: -SPACING.xxs,
		left: 0,
		right: 0,
		backgroundColor: colors.accentSubtle,
	},
}));
