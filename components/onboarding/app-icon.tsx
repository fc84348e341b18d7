import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS } from "@/theme/metrics";

export function AppIcon(): ReactNode {
	return <Image aria-hidden source={require("@/assets/icon-small.png")} style={styles.icon} />;
}

const styles = StyleSheet.create({
	icon: { width: 60, height: 60, borderRadius: RADIUS.md },
});
