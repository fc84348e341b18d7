import { router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner } from "@/components/ui/banner";
import { PressableScale } from "@/components/ui/pressable-scale";
import { useCalendarLinks } from "@/hooks/useCalendarLinks";
import { SPACING } from "@/theme/metrics";

export function ExpiredLinkBanners(): ReactNode {
	const { t } = useTranslation();
	const expiredLinks = useCalendarLinks().filter(({ state }) => state === "expired");
	return expiredLinks.map(({ provider }) => (
		<PressableScale
			key={provider}
			hitSlop={SPACING.xs}
			onPress={() => router.navigate("/settings/calendars")}
			style={styles.banner}
		>
			<Banner variant="warning" icon={TriangleAlert}>
				{t("planner.links.reconnectPrompt", { name: t(`planner.providers.${provider}.name`) })}
			</Banner>
		</PressableScale>
	));
}

const styles = StyleSheet.create({
	banner: { marginHorizontal: SPACING.xl, marginVertical: SPACING.xs },
});
