import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { RADIUS } from "@/theme/metrics";

/** Absent where the form needs its space. */
export function AppIcon(): ReactNode {
	if (useIsCompactHeight()) return null;
	return <Image aria-hidden source={require("@/assets/icon-small.png")} style={styles.icon} />;
}

const styles = StyleSheet.create({
	icon: { width: 60, height: 60, borderRadius: RADIUS.md },
});
