import ExpoPip from "expo-pip";
import { AppState, Dimensions, Platform } from "react-native";
import type { PictureInPictureService } from "./types";

const ASPECT_RATIO = { width: 9, height: 16 };
const isAndroid = Platform.OS === "android";

export const nativePictureInPictureService: PictureInPictureService = {
	setAutoEnter(autoEnterEnabled) {
		if (isAndroid && ExpoPip.isAvailable()) ExpoPip.setPictureInPictureParams({ ...ASPECT_RATIO, autoEnterEnabled });
	},
	isActive: () => isAndroid && ExpoPip.isInPipMode() === true,
	onChange(listener) {
		// expo-pip's own event never fires in an app that a push started without an activity, as an incoming call does.
		const subscriptions = [
			AppState.addEventListener("change", listener),
			Dimensions.addEventListener("change", listener),
		];
		if (isAndroid) subscriptions.push(ExpoPip.addEventListener("onPipModeChange", listener));
		return () => {
			for (const subscription of subscriptions) subscription.remove();
		};
	},
};
