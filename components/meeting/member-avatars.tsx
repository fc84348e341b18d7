import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { UserAvatar } from "@/components/user-avatar";
import { useClient } from "@/contexts/session-context";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import type { MeetingProps } from "./meeting-gate";

const AVATAR_SIZE = 28;
const MAX_CIRCLE_COUNT = 3;

/** The other members as overlapping circles. The last circle counts those who do not fit. */
export function MemberAvatars({ meeting }: MeetingProps): ReactNode {
	const styles = useStyles();
	const { userId } = useClient();
	const members = meeting.members.filter(({ user, response }) => user.id !== userId && response !== "declined");
	const shownMembers = members.length > MAX_CIRCLE_COUNT ? members.slice(0, MAX_CIRCLE_COUNT - 1) : members;
	const hiddenCount = members.length - shownMembers.length;
	return (
		<View aria-hidden style={styles.row}>
			{shownMembers.map(({ user }) => (
				<View key={user.id} style={styles.overlap}>
					<UserAvatar user={user} size={AVATAR_SIZE} />
				</View>
			))}
			{hiddenCount > 0 && (
				<View style={[styles.overlap, styles.counter]}>
					<Text variant="label" weight="semibold" allowFontScaling={false}>
						+{hiddenCount}
					</Text>
				</View>
			)}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	row: { flexDirection: "row", paddingStart: SPACING.xs },
	overlap: { marginStart: -SPACING.xs },
	counter: {
		minWidth: AVATAR_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.full,
		backgroundColor: colors.surfacePressed,
	},
}));
