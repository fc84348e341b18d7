import { Appearance, Linking, Share } from "react-native";
import type { SystemService } from "./types";

export const nativeSystemService: SystemService = {
	openSettings: () => Linking.openSettings(),
	setAppearance: (appearance) => Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
	async shareText(text) {
		await Share.share({ message: text });
	},
};
