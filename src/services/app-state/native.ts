import { AppState } from "react-native";
import type { AppStateService } from "./types";

export const nativeAppStateService: AppStateService = {
	isForeground: () => AppState.currentState !== "background",
	isActive: () => AppState.currentState === "active",
	onChange(listener) {
		const subscription = AppState.addEventListener("change", listener);
		return () => subscription.remove();
	},
};
