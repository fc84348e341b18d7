import { router } from "expo-router";
import ImageIcon from "lucide-react-native/icons/image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ListRow } from "@/components/ui/list-row";
import { useGallery } from "@/hooks/useGallery";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { MediaThumbnail } from "./media-thumbnail";

const PREVIEW_COUNT = 4;

interface GalleryRowProps {
	conversationId: string;
}

/** The chat info row that opens the gallery, above the newest photos and videos. */
export function GalleryRow({ conversationId }: GalleryRowProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { messages } = useGallery(conversationId, "visual");
	return (
		<>
			<ListRow
				icon={ImageIcon}
				title={t("media.gallery.title")}
				hasChevron
				onPress={() => router.navigate(`/chat/${conversationId}/gallery`)}
			/>
			{messages.length > 0 && (
				<View style={styles.previews}>
					{messages.slice(0, PREVIEW_COUNT).map((message) => (
						<MediaThumbnail key={message.id} message={message} style={styles.preview} />
					))}
				</View>
			)}
		</>
	);
}

const useStyles = createStylesHook((colors) => ({
	previews: {
		flexDirection: "row",
		gap: SPACING.sm,
		// Covers the row's separator.
		marginTop: -StyleSheet.hairlineWidth,
		paddingHorizontal: SPACING.xl,
		paddingBottom: SPACING.xl,
		backgroundColor: colors.surface,
	},
	preview: { flex: 1, maxWidth: "25%", height: 56, borderRadius: RADIUS.sm },
}));
