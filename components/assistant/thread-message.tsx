import AudioLines from "lucide-react-native/icons/audio-lines";
import Copy from "lucide-react-native/icons/copy";
import Flag from "lucide-react-native/icons/flag";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Volume2 from "lucide-react-native/icons/volume-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconComponent } from "@/components/ui/icon";
import { PressableScale, type PressableScaleProps } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { useClient } from "@/contexts/session-context";
import { useStoreValue } from "@/hooks/useStore";
import { readAloud, stopReadingAloud } from "@/src/actions/assistant-speech";
import type { AssistantMessage } from "@/src/utils/assistant-cipher";
import { copyText } from "@/src/utils/clipboard";
import { convertMarkdownToText } from "@/src/utils/markdown-text";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { JunoAvatar } from "./juno-avatar";
import { ThreadProposals } from "./proposal-cards";
import { ReplyMarkdown } from "./reply-markdown";

interface ReplyActionProps extends PressableScaleProps {
	icon: IconComponent;
}

function ReplyAction({ icon, ...props }: ReplyActionProps): ReactNode {
	return (
		<PressableScale {...props} style={useStyles().action}>
			<Icon icon={icon} color="textSecondary" size={19} />
		</PressableScale>
	);
}

interface ThreadMessageProps {
	threadId: string;
	message: AssistantMessage;
	/** A reply has no actions until it is saved. */
	isPending: boolean;
	onReport(): void;
	/** Set for the latest reply. */
	onRegenerate?(): void;
}

export function ThreadMessage({ threadId, message, isPending, onReport, onRegenerate }: ThreadMessageProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const client = useClient();
	const isSpoken = useStoreValue(client.stores.assistant.spokenMessageId) === message.id;

	if (message.role === "user") {
		return (
			<View role="listitem" style={styles.question}>
				<UserText text={message.content} color="onPrimary" selectable />
			</View>
		);
	}
	return (
		<View role="listitem" style={styles.reply}>
			<View style={styles.replyHeader}>
				<JunoAvatar size={24} />
				<Text variant="bodySmall" weight="semibold" style={styles.name}>
					{t("assistant.name")}
				</Text>
				{isSpoken && (
					<PressableScale
						aria-label={t("assistant.voice.stopReading")}
						hitSlop={SPACING.lg}
						onPress={() => stopReadingAloud(client)}
						style={styles.speechIndicator}
					>
						<Icon icon={AudioLines} color="accent" size={15} />
						<Text variant="caption" weight="semibold" color="accent">
							{t("assistant.voice.readingAloud")}
						</Text>
					</PressableScale>
				)}
			</View>
			<ReplyMarkdown markdown={message.content} />
			{!isPending && <ThreadProposals threadId={threadId} message={message} />}
			{!isPending && (
				<View style={styles.actions}>
					<ReplyAction
						icon={Copy}
						aria-label={t("common.copy")}
						onPress={() => copyText(convertMarkdownToText(message.content))}
					/>
					<ReplyAction
						icon={Volume2}
						aria-label={t("assistant.voice.readAloud")}
						disabled={isSpoken}
						onPress={() => readAloud(client, message)}
					/>
					{onRegenerate && (
						<ReplyAction icon={RefreshCw} aria-label={t("assistant.thread.regenerate")} onPress={onRegenerate} />
					)}
					<ReplyAction icon={Flag} aria-label={t("assistant.thread.report")} onPress={onReport} />
				</View>
			)}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	question: {
		alignSelf: "flex-end",
		maxWidth: "78%",
		marginVertical: SPACING.md,
		paddingHorizontal: 13,
		paddingVertical: SPACING.md,
		borderRadius: RADIUS.lg,
		borderBottomRightRadius: RADIUS.xs,
		backgroundColor: colors.primary,
	},
	reply: { paddingTop: SPACING.md },
	replyHeader: { minHeight: SIZE.smallControl, flexDirection: "row", alignItems: "center", gap: SPACING.md },
	name: { flex: 1 },
	speechIndicator: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.xs,
		borderRadius: RADIUS.full,
		backgroundColor: colors.accentSubtle,
	},
	actions: { flexDirection: "row" },
	action: { width: SIZE.touchTarget, height: SIZE.touchTarget, justifyContent: "center", paddingLeft: SPACING.xxs },
}));
