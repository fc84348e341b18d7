import { Linking, Share } from "react-native";
import type { SystemService } from "./types";

export const nativeSystemService: SystemService = {
	openSettings: () => Linking.openSettings(),
	async shareText(text) {
		await Share.share({ message: text });
	},
};
