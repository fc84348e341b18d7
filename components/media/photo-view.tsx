import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ErrorState } from "@/components/ui/error-state";
import { LocalImage } from "@/components/ui/local-image";
import { Spinner } from "@/components/ui/spinner";
import { useMediaFile } from "@/hooks/useMediaFile";
import { getAspectRatio, getMessageSource, type MediaMessage } from "@/src/utils/media-sources";
import { type SwipeDirection, ZoomableView } from "./zoomable-view";

interface PhotoViewProps {
	message: MediaMessage;
	onSwipe(direction: SwipeDirection): void;
}

/** The full photo. Its thumbnail stands in while it downloads, and offline. */
export function PhotoView({ message, onSwipe }: PhotoViewProps): ReactNode {
	const { t } = useTranslation();
	const thumbnail = useMediaFile(getMessageSource(message, "thumbnail"));
	const original = useMediaFile(getMessageSource(message, "original"));
	const uri = original.data ?? thumbnail.data;

	if (!uri && original.isError) return <ErrorState error={original.error} onRetry={original.refetch} />;
	if (!uri) return <Spinner style={StyleSheet.absoluteFill} />;
	return (
		<ZoomableView label={t("media.kind.image")} aspectRatio={getAspectRatio(message.media)} onSwipe={onSwipe}>
			{/* Decoded at full size, so that zooming reveals detail. */}
			<LocalImage uri={uri} allowDownscaling={false} contentFit="contain" style={StyleSheet.absoluteFill} />
		</ZoomableView>
	);
}
