import { clamp } from "es-toolkit/math/clamp";
import FileText from "lucide-react-native/icons/file-text";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { LocalImage } from "@/components/ui/local-image";
import { Text } from "@/components/ui/text";
import type { PickedFile } from "@/src/services/media-picker/types";
import { getAspectRatio } from "@/src/utils/media-sources";
import { formatFileDetails } from "@/src/utils/media-text";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { VideoBadge } from "./media-thumbnail";
import { VideoStill } from "./video-player";

const TILE_HEIGHT = 220;

interface AttachmentPreviewsProps {
	/** Either documents, or photos and videos. */
	files: PickedFile[];
	onRemove(file: PickedFile): void;
}

export function AttachmentPreviews({ files, onRemove }: AttachmentPreviewsProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();

	function renderRemoveButton(file: PickedFile): ReactNode {
		const label = t("media.attach.remove", { fileName: file.fileName });
		return (
			<IconButton
				icon={X}
				label={label}
				variant={file.kind === "file" ? "plain" : "overlay"}
				onPress={() => onRemove(file)}
			/>
		);
	}

	if (files[0]?.kind === "file") {
		return (
			<View style={styles.inset}>
				<Card footer={t("media.attach.fileNote")}>
					{files.map((file) => (
						<ListRow
							key={file.uri}
							icon={FileText}
							title={file.fileName}
							subtitle={formatFileDetails(file)}
							trailing={renderRemoveButton(file)}
						/>
					))}
				</Card>
			</View>
		);
	}
	return (
		<>
			<ScrollView
				horizontal
				keyboardShouldPersistTaps="handled"
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={styles.inset}
			>
				{files.map((file) => (
					<View key={file.uri} style={[styles.tile, { width: TILE_HEIGHT * clamp(getAspectRatio(file), 0.6, 1.4) }]}>
						{file.kind === "video" ? (
							<VideoStill uri={file.uri} />
						) : (
							<LocalImage uri={file.uri} style={StyleSheet.absoluteFill} />
						)}
						<VideoBadge media={file} />
						{renderRemoveButton(file)}
					</View>
				))}
			</ScrollView>
			<Text variant="caption" color="textSecondary" style={styles.note}>
				{t("media.attach.locationNote")}
			</Text>
		</>
	);
}

const useStyles = createStylesHook((colors) => ({
	inset: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
	note: { paddingHorizontal: SPACING.xxl },
	tile: {
		height: TILE_HEIGHT,
		alignItems: "flex-end",
		padding: SPACING.sm,
		overflow: "hidden",
		borderRadius: RADIUS.lg,
		backgroundColor: colors.surfacePressed,
	},
}));
