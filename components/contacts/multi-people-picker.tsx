import type { UserProfile } from "@tern/protocol/users";
import { xorBy } from "es-toolkit/array/xorBy";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { SelectionMark } from "@/components/chat/selection-mark";
import { Icon } from "@/components/ui/icon";
import type { ListRowProps } from "@/components/ui/list-row";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { UserAvatar } from "@/components/user-avatar";
import { playHaptic } from "@/src/utils/haptics";
import { getDisplayName, getFirstName } from "@/src/utils/names";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import { PeoplePicker } from "./people-picker";

interface MultiPeoplePickerProps {
	selectedUsers: UserProfile[];
	/** Users who are listed but cannot be chosen. */
	existingUserIds?: string[];
	onChange(users: UserProfile[]): void;
}

/** A `PeoplePicker` with check marks, above a row of the people chosen so far. */
export function MultiPeoplePicker({
	selectedUsers,
	existingUserIds = [],
	onChange,
}: MultiPeoplePickerProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();

	function toggleUser(user: UserProfile): void {
		playHaptic("selection");
		onChange(xorBy(selectedUsers, [user], ({ id }) => id));
	}

	function getRowProps(user: UserProfile): Partial<ListRowProps> {
		if (existingUserIds.includes(user.id)) return { color: "textSecondary", value: t("groups.alreadyMember") };
		const isSelected = selectedUsers.some(({ id }) => id === user.id);
		return {
			role: "checkbox",
			"aria-checked": isSelected,
			trailing: <SelectionMark isSelected={isSelected} />,
			onPress: () => toggleUser(user),
		};
	}

	return (
		<>
			<PeoplePicker getRowProps={getRowProps} />
			{selectedUsers.length > 0 && (
				<View>
					<ScrollView
						horizontal
						showsHorizontalScrollIndicator={false}
						keyboardShouldPersistTaps="handled"
						contentContainerStyle={styles.chips}
					>
						{[...selectedUsers].reverse().map((user) => (
							<PressableScale
								key={user.id}
								aria-label={t("people.deselect", { name: getDisplayName(user) })}
								hitSlop={SPACING.xs}
								onPress={() => toggleUser(user)}
								style={styles.chip}
							>
								<UserAvatar user={user} size={28} />
								<Text variant="bodySmall" weight="medium">
									{getFirstName(user)}
								</Text>
								<Icon icon={X} color="textSecondary" size={15} />
							</PressableScale>
						))}
					</ScrollView>
				</View>
			)}
		</>
	);
}

const useStyles = createStylesHook((colors) => ({
	chips: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs },
	chip: {
		minHeight: SIZE.smallControl,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingLeft: SPACING.xs,
		paddingRight: SPACING.lg,
		borderRadius: RADIUS.full,
		backgroundColor: colors.surface,
	},
}));
