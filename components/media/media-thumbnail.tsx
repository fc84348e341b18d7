import type { MediaProperties } from "@tern/protocol/media";
import { router } from "expo-router";
import ImageOff from "lucide-react-native/icons/image-off";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon } from "@/components/ui/icon";
import { LocalImage } from "@/components/ui/local-image";
import { Text } from "@/components/ui/text";
import { useMediaFile } from "@/hooks/useMediaFile";
import { getMessageSource, type MediaMessage } from "@/src/utils/media-sources";
import { formatMediaDuration, formatSentAt } from "@/src/utils/media-text";
import { isUnsentMessage } from "@/src/utils/messages";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { VideoStill } from "./video-player";

interface MediaThumbnailProps {
	message: MediaMessage;
	style: StyleProp<ViewStyle>;
}

/** A photo or video that opens the viewer. In a recycled row, give it the message's `clientId` as its key. */
export function MediaThumbnail({ message, style }: MediaThumbnailProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { id, conversationId, media } = message;
	const source = getMessageSource(message, "thumbnail");
	// A photo that was just sent stays on screen while its thumbnail downloads.
	const { data: uri, isError, refetch } = useMediaFile(source, { keepsPreviousUri: media.kind === "image" });
	const isLocalVideo = media.kind === "video" && !source.url;

	function handlePress(): void {
		if (isError) void refetch();
		router.navigate({ pathname: "/chat/[id]/viewer", params: { id: conversationId, messageId: id } });
	}

	return (
		<Pressable
			role="button"
			aria-label={t(`media.kind.${media.kind}`)}
			accessibilityHint={formatSentAt(message)}
			disabled={isUnsentMessage(message)}
			onPress={handlePress}
			style={({ pressed }) => [styles.thumbnail, style, pressed && styles.pressed]}
		>
			{(isError || message.status === "failed") && <Icon icon={ImageOff} color="textSecondary" />}
			{uri && isLocalVideo ? <VideoStill uri={uri} /> : <LocalImage uri={uri} style={StyleSheet.absoluteFill} />}
			<View style={[StyleSheet.absoluteFill, styles.tint]} />
			<VideoBadge media={media} />
		</Pressable>
	);
}

interface VideoBadgeProps {
	media: MediaProperties;
}

/** The length of a video, or the mark of an animation, in the corner of its picture. */
export function VideoBadge({ media }: VideoBadgeProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	if (media.kind !== "video" && media.durationMs === null) return null;
	const videoLabel = media.durationMs ? formatMediaDuration(media.durationMs) : t("media.kind.video");
	return (
		<View style={styles.badge}>
			<Icon icon={Play} color="white" size={10} isFilled />
			<Text variant="label" color="white">
				{media.kind === "video" ? videoLabel : t("media.animation")}
			</Text>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	thumbnail: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		backgroundColor: colors.surfacePressed,
	},
	// Gives a white picture an edge against the background.
	tint: { opacity: 0.06, backgroundColor: colors.mediaOverlay },
	pressed: { opacity: 0.85 },
	badge: {
		position: "absolute",
		top: SPACING.md,
		left: SPACING.md,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
		paddingHorizontal: SPACING.sm,
		paddingVertical: SPACING.xxs,
		borderRadius: RADIUS.full,
		backgroundColor: colors.mediaOverlay,
	},
}));
