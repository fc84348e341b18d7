import { useCallback, useSyncExternalStore } from "react";
import { useColorScheme } from "react-native";
import type { AppClient } from "@/src/client";
import type { ColorSchemeName } from "@/theme/colors";

/** The user's chosen appearance, or the system's. */
export function useColorSchemeName(client?: AppClient): ColorSchemeName {
	const systemScheme = useColorScheme();
	const subscribeToAppearance = useCallback(
		(listener: () => void) => client?.stores.appearance.subscribe(listener) ?? (() => {}),
		[client],
	);
	const appearance = useSyncExternalStore(subscribeToAppearance, () => client?.stores.appearance.get() ?? "system");
	if (appearance !== "system") return appearance;
	return systemScheme === "dark" ? "dark" : "light";
}
