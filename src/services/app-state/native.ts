import { AppState } from "react-native";
import type { AppStateService } from "./types";

export const nativeAppStateService: AppStateService = {
	isForeground: () => AppState.currentState !== "background",
	onChange(listener) {
		const subscription = AppState.addEventListener("change", listener);
		return () => subscription.remove();
	},
};
