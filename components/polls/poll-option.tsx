import type { Poll } from "@tern/protocol/polls";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { SelectionMark } from "@/components/chat/selection-mark";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { MOTION, RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook, useThemeColors } from "@/theme/theme-context";

interface PollOptionProps {
	poll: Poll;
	index: number;
	isSelected: boolean;
	isOnPrimary: boolean;
	/** Undefined when the poll takes no votes. */
	onPress?(): void;
}

export function PollOption({ poll, index, isSelected, isOnPrimary, onPress }: PollOptionProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const accentColor = useThemeColors()[isOnPrimary ? "accentOnPrimary" : "accent"];
	const textColor = isOnPrimary ? "onPrimary" : "textPrimary";
	const secondaryColor = isOnPrimary ? "onPrimarySecondary" : "textSecondary";
	const percent = Math.round((100 * (poll.voteCounts[index] ?? 0)) / Math.max(poll.voterCount, 1));
	const barStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const, { duration: MOTION.fadeMs }) }));

	return (
		<Pressable
			role={poll.multi ? "checkbox" : "radio"}
			aria-checked={isSelected}
			disabled={!onPress}
			onPress={onPress}
			style={({ pressed }) => [styles.option, pressed && styles.pressedOption]}
		>
			<SelectionMark
				isSelected={isSelected}
				isOnPrimary={isOnPrimary}
				style={[poll.multi && styles.squareMark, poll.closed && styles.closedMark]}
			/>
			<View style={styles.result}>
				<View style={styles.labels}>
					<UserText text={poll.options[index] ?? ""} color={textColor} style={styles.label} />
					<Text variant="bodySmall" weight="semibold" color={isSelected ? textColor : secondaryColor}>
						{t("chat.poll.percent", { percent })}
					</Text>
				</View>
				<View>
					<View style={[StyleSheet.absoluteFill, styles.bar, styles.track]} />
					<Animated.View style={[styles.bar, isSelected && { backgroundColor: accentColor }, barStyle]} />
				</View>
			</View>
		</Pressable>
	);
}

const useStyles = createStylesHook((colors) => ({
	option: { minHeight: SIZE.touchTarget, flexDirection: "row", gap: 10, paddingTop: 10 },
	pressedOption: { opacity: 0.6 },
	squareMark: { borderRadius: RADIUS.xs },
	closedMark: { borderColor: colors.transparent },
	result: { flex: 1, gap: SPACING.sm },
	labels: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.md },
	label: { flex: 1 },
	bar: { height: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: colors.borderStrong },
	track: { opacity: 0.28 },
}));
