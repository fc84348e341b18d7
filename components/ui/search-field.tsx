import CircleX from "lucide-react-native/icons/circle-x";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { Icon } from "./icon";
import { PressableScale } from "./pressable-scale";
import { Input } from "./text-field";

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
	label: string;
	value: string;
	autoFocus?: boolean;
	onChangeText(text: string): void;
}

/** Fills the width of a `HeaderRow`. */
export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	return (
		<View style={styles.box}>
			<Icon icon={Search} color="textSecondary" size={20} />
			<Input
				role="searchbox"
				aria-label={label}
				placeholder={label}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				maxLength={MAX_QUERY_LENGTH}
				style={styles.input}
				{...props}
			/>
			{props.value !== "" && (
				<PressableScale aria-label={t("common.clear")} hitSlop={SPACING.lg} onPress={() => props.onChangeText("")}>
					<Icon icon={CircleX} color="textSecondary" size={20} />
				</PressableScale>
			)}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	box: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: 14,
		borderRadius: RADIUS.full,
		backgroundColor: colors.surface,
	},
	input: { minHeight: SIZE.touchTarget },
}));
