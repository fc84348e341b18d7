import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/text";
import { UserAvatar } from "@/components/user-avatar";
import { useProfile } from "@/hooks/useProfile";
import { getDisplayName } from "@/src/utils/names";
import { SPACING } from "@/theme/metrics";

const SENDER_AVATAR_SIZE = 30;
export const SENDER_COLUMN_WIDTH = SENDER_AVATAR_SIZE + SPACING.sm;

interface SenderProps {
	userId: string;
}

/** Heads the first bubble of a run in a group. */
export function SenderName({ userId }: SenderProps): ReactNode {
	return (
		<Text variant="caption" weight="semibold" color="accent" numberOfLines={1} style={styles.name}>
			{getDisplayName(useProfile(userId))}
		</Text>
	);
}

/** Drawn left of its parent, the last bubble of a run. The row reserves `SENDER_COLUMN_WIDTH` for it. */
export function SenderAvatar({ userId }: SenderProps): ReactNode {
	const user = useProfile(userId);
	return (
		<View style={styles.avatar}>
			<UserAvatar user={user} size={SENDER_AVATAR_SIZE} />
		</View>
	);
}

const styles = StyleSheet.create({
	name: { textAlign: "left" },
	avatar: { position: "absolute", left: -SENDER_COLUMN_WIDTH, bottom: 0 },
});
