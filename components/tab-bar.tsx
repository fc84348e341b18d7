import { LinearGradient } from "expo-linear-gradient";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CountBadge } from "@/components/ui/count-badge";
import { Icon, type IconComponent } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { FittedText } from "@/components/ui/text";
import { playHaptic } from "@/src/utils/haptics";
import { FLOATING_SHADOW, RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook, useThemeColors } from "@/theme/theme-context";

export interface TabDefinition {
	routeName: string;
	label: string;
	icon: IconComponent;
	badgeCount?: number;
}

interface TabBarProps extends BottomTabBarProps {
	tabs: TabDefinition[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactNode {
	const { t } = useTranslation();
	const colors = useThemeColors();
	const styles = useStyles();

	function handlePress(routeName: string): void {
		playHaptic("selection");
		navigation.navigate(routeName);
	}

	return (
		<View style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.xl) }]}>
			<LinearGradient
				colors={[colors.backgroundTransparent, colors.background]}
				locations={[0, 0.55]}
				style={styles.fade}
			/>
			<View role="tablist" style={styles.bar}>
				{tabs.map(({ routeName, label, icon, badgeCount = 0 }) => {
					const isSelected = state.routes[state.index]?.name === routeName;
					const color = isSelected ? "textPrimary" : "textSecondary";
					return (
						<PressableScale
							key={routeName}
							role="tab"
							aria-selected={isSelected}
							aria-label={badgeCount > 0 ? t("common.tabWithBadge", { label, badgeCount }) : label}
							onPress={() => handlePress(routeName)}
							style={[styles.tab, isSelected && styles.selectedTab]}
						>
							<Icon icon={icon} color={color} />
							<FittedText
								variant="label"
								weight={isSelected ? "semibold" : "medium"}
								color={color}
								maxFontSizeMultiplier={1.2}
							>
								{label}
							</FittedText>
							<CountBadge count={badgeCount} size="small" style={styles.badge} />
						</PressableScale>
					);
				})}
			</View>
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	container: {
		position: "absolute",
		left: 0,
		right: 0,
		bottom: 0,
		paddingTop: SPACING.xxxl,
		paddingHorizontal: SPACING.xl,
		pointerEvents: "box-none",
	},
	fade: { position: "absolute", inset: 0, pointerEvents: "none" },
	bar: {
		minHeight: SIZE.tabBar,
		flexDirection: "row",
		padding: SPACING.xs,
		borderRadius: RADIUS.full,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surfaceElevated,
		boxShadow: FLOATING_SHADOW,
	},
	tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xxs, borderRadius: RADIUS.full },
	selectedTab: { backgroundColor: colors.tabSelected },
	badge: { position: "absolute", top: SPACING.xxs, left: "50%", marginLeft: SPACING.xs },
}));
