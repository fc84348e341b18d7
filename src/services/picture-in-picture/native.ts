import ExpoPip from "expo-pip";
import { Platform } from "react-native";
import type { PictureInPictureService } from "./types";

const ASPECT_RATIO = { width: 9, height: 16 };
const isAndroid = Platform.OS === "android";

export const nativePictureInPictureService: PictureInPictureService = {
	setAutoEnter(autoEnterEnabled) {
		if (isAndroid && ExpoPip.isAvailable()) ExpoPip.setPictureInPictureParams({ ...ASPECT_RATIO, autoEnterEnabled });
	},
	isActive: () => isAndroid && ExpoPip.isInPipMode() === true,
	onChange(listener) {
		const subscription = isAndroid ? ExpoPip.addEventListener("onPipModeChange", listener) : undefined;
		return () => subscription?.remove();
	},
};
