import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";

interface LocalImageProps extends Pick<ImageProps, "style" | "contentFit" | "recyclingKey" | "allowDownscaling"> {
	uri: string | undefined;
}

/** Draws a file on the device. The library's disk cache is off, because a copy there would outlive a deletion. */
export function LocalImage({ uri, ...props }: LocalImageProps): ReactNode {
	return uri ? <Image {...props} alt="" source={{ uri }} cachePolicy="memory" draggable={false} /> : null;
}
