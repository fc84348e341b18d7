import { clamp } from "es-toolkit/math/clamp";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { type MessageContentProps, MessageTextContent } from "@/components/chat/message-text-content";
import { StatusIcon } from "@/components/chat/status-icon";
import { Text } from "@/components/ui/text";
import { getAspectRatio, type MediaMessage } from "@/src/utils/media-sources";
import { BUBBLE_PADDING, RADIUS, SPACING } from "@/theme/metrics";
import { ColorSchemeContext, createStylesHook } from "@/theme/theme-context";
import { MediaThumbnail } from "./media-thumbnail";
import { TransferButton } from "./transfer-button";

const MAX_WIDTH = 260;
const SCREEN_WIDTH_FRACTION = 0.63;
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2.4;

interface VisualContentProps extends MessageContentProps {
	message: MediaMessage;
}

/** A photo or video that reaches the bubble's edges. Its size comes from the stored dimensions, so loading moves nothing. */
export function VisualContent(props: VisualContentProps): ReactNode {
	const { message, footer, hasHeader } = props;
	const styles = useStyles();
	const width = Math.min(MAX_WIDTH, Math.round(useWindowDimensions().width * SCREEN_WIDTH_FRACTION));
	const height = Math.round(width / clamp(getAspectRatio(message.media), MIN_ASPECT_RATIO, MAX_ASPECT_RATIO));

	return (
		<View style={[styles.content, { width }, hasHeader && styles.belowHeader]}>
			<View>
				<MediaThumbnail message={message} style={{ height }} />
				{message.status === "pending" && (
					<View style={[StyleSheet.absoluteFill, styles.center]}>
						<TransferButton message={message} />
					</View>
				)}
			</View>
			{message.body ? (
				<View style={styles.caption}>
					<MessageTextContent {...props} />
				</View>
			) : (
				<View pointerEvents="none" style={styles.footer}>
					<Text variant="label" color="white">
						{footer.label}
					</Text>
					{/* The pill is dark in both schemes, like the light scheme's own bubble. */}
					<ColorSchemeContext value="light">
						{footer.status && <StatusIcon status={footer.status} isOnPrimary />}
					</ColorSchemeContext>
				</View>
			)}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	content: { marginHorizontal: -BUBBLE_PADDING.horizontal, marginVertical: -BUBBLE_PADDING.vertical },
	belowHeader: { marginTop: SPACING.xs },
	center: { alignItems: "center", justifyContent: "center" },
	caption: { paddingHorizontal: BUBBLE_PADDING.horizontal, paddingVertical: BUBBLE_PADDING.vertical },
	footer: {
		position: "absolute",
		right: SPACING.md,
		bottom: SPACING.md,
		minHeight: 20,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xxs,
		paddingHorizontal: SPACING.md,
		borderRadius: RADIUS.full,
		backgroundColor: colors.mediaOverlay,
	},
}));
