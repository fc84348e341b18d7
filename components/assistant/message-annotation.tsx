import type { Message } from "@tern/protocol/messages";
import X from "lucide-react-native/icons/x";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { AnnotationStoreContext } from "@/contexts/annotation-context";
import { useClient } from "@/contexts/session-context";
import { useRecord } from "@/hooks/useStore";
import { annotateMessage, removeAnnotation } from "@/src/actions/message-annotations";
import { type Annotation, getAnnotationKey, getAnnotationKind } from "@/src/stores/annotation-store";
import { BUBBLE_PADDING, RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { JunoAvatar } from "./juno-avatar";
import { ReplyFailure } from "./reply-failure";

interface MessageAnnotationProps {
	message: Message;
}

function AnnotationCard({ message, text, errorText }: MessageAnnotationProps & Annotation): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const client = useClient();
	const store = use(AnnotationStoreContext);
	const kind = getAnnotationKind(message);
	return (
		<View style={styles.card}>
			<View style={styles.header}>
				<JunoAvatar size={18} />
				<Text variant="caption" weight="semibold" color="accent" style={styles.title}>
					{t(`planning.annotations.${kind}.title`)}
				</Text>
				<PressableScale
					aria-label={t(`planning.annotations.${kind}.hide`)}
					hitSlop={SPACING.xl}
					onPress={() => removeAnnotation(store, message)}
				>
					<Icon icon={X} color="textSecondary" size={16} />
				</PressableScale>
			</View>
			{errorText && <ReplyFailure text={errorText} onRetry={() => annotateMessage(client, store, message)} />}
			{text && <UserText text={text} selectable />}
			{!errorText && !text && <Spinner style={styles.spinner} />}
		</View>
	);
}

/** What Juno wrote about a message for this user, under its bubble. */
export function MessageAnnotation({ message }: MessageAnnotationProps): ReactNode {
	const annotation = useRecord(use(AnnotationStoreContext).annotations, getAnnotationKey(message));
	return annotation ? <AnnotationCard message={message} {...annotation} /> : null;
}

const useStyles = createStylesHook((colors) => ({
	card: {
		maxWidth: "85%",
		gap: SPACING.xs,
		marginVertical: SPACING.xs,
		paddingHorizontal: BUBBLE_PADDING.horizontal,
		paddingVertical: BUBBLE_PADDING.vertical,
		borderRadius: RADIUS.lg,
		backgroundColor: colors.accentSubtle,
	},
	header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	title: { flexGrow: 1, flexShrink: 1 },
	spinner: { alignSelf: "flex-start" },
}));
