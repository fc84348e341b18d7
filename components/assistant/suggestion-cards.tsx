import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Languages from "lucide-react-native/icons/languages";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import PenLine from "lucide-react-native/icons/pen-line";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

const SUGGESTIONS = [
	{ name: "planDay", icon: CalendarCheck },
	{ name: "translate", icon: Languages },
	{ name: "brainstorm", icon: Lightbulb },
	{ name: "draft", icon: PenLine },
] as const;

interface SuggestionCardsProps {
	/** Receives the opening words of a question. */
	onSelect(prompt: string): void;
}

export function SuggestionCards({ onSelect }: SuggestionCardsProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View style={styles.grid}>
			{SUGGESTIONS.map(({ name, icon }) => (
				<PressableScale
					key={name}
					style={styles.card}
					onPress={() => onSelect(t(`assistant.suggestions.${name}.prompt`))}
				>
					<Icon icon={icon} color="accent" />
					<Text variant="bodySmall" weight="semibold" style={styles.title}>
						{t(`assistant.suggestions.${name}.title`)}
					</Text>
					<Text variant="caption" color="textSecondary">
						{t(`assistant.suggestions.${name}.subtitle`)}
					</Text>
				</PressableScale>
			))}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
	card: {
		flexGrow: 1,
		flexBasis: "45%",
		padding: SPACING.xl,
		borderRadius: RADIUS.xl,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surfaceElevated,
	},
	title: { marginTop: SPACING.sm },
}));
