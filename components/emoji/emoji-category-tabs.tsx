import Car from "lucide-react-native/icons/car-front";
import Clock from "lucide-react-native/icons/clock";
import Coffee from "lucide-react-native/icons/coffee";
import Flag from "lucide-react-native/icons/flag";
import Hand from "lucide-react-native/icons/hand";
import Heart from "lucide-react-native/icons/heart";
import Leaf from "lucide-react-native/icons/leaf";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import PartyPopper from "lucide-react-native/icons/party-popper";
import PawPrint from "lucide-react-native/icons/paw-print";
import Shapes from "lucide-react-native/icons/shapes";
import Smile from "lucide-react-native/icons/smile";
import Volleyball from "lucide-react-native/icons/volleyball";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconComponent } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import type { EmojiCategory } from "@/src/utils/emoji-sections";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

const CATEGORY_ICONS: Record<EmojiCategory, IconComponent> = {
	recent: Clock,
	faces: Smile,
	hearts: Heart,
	gestures: Hand,
	celebration: PartyPopper,
	nature: Leaf,
	people: Smile,
	animals: PawPrint,
	food: Coffee,
	travel: Car,
	activities: Volleyball,
	objects: Lightbulb,
	symbols: Shapes,
	flags: Flag,
};

interface EmojiCategoryTabsProps {
	categories: EmojiCategory[];
	selectedCategory: EmojiCategory | undefined;
	onSelect(category: EmojiCategory): void;
}

export function EmojiCategoryTabs({ categories, selectedCategory, onSelect }: EmojiCategoryTabsProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View role="tablist" style={styles.tabs}>
			{categories.map((category) => {
				const isSelected = category === selectedCategory;
				return (
					<PressableScale
						key={category}
						role="tab"
						aria-label={t(`emoji.categories.${category}`)}
						aria-selected={isSelected}
						onPress={() => onSelect(category)}
						style={styles.tab}
					>
						<View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
							<Icon icon={CATEGORY_ICONS[category]} size={20} color={isSelected ? "accent" : "textSecondary"} />
						</View>
					</PressableScale>
				);
			})}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	tabs: { flexDirection: "row", paddingHorizontal: SPACING.md },
	tab: { flex: 1, height: SIZE.touchTarget, alignItems: "center", justifyContent: "center" },
	indicator: { padding: SPACING.md, borderRadius: RADIUS.full },
	selectedIndicator: { backgroundColor: colors.accentSubtle },
}));
