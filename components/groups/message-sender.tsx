import type { ReactNode } from "react";
import { Text } from "@/components/ui/text";
import { UserAvatar } from "@/components/user-avatar";
import { useProfile } from "@/hooks/useProfile";
import { getDisplayName } from "@/src/utils/names";

export const SENDER_AVATAR_SIZE = 30;

interface SenderProps {
	userId: string;
}

/** Heads the first bubble of a run in a group. */
export function SenderName({ userId }: SenderProps): ReactNode {
	return (
		<Text variant="caption" weight="semibold" color="accent" numberOfLines={1}>
			{getDisplayName(useProfile(userId))}
		</Text>
	);
}

/** Stands beside the last bubble of a run in a group. */
export function SenderAvatar({ userId }: SenderProps): ReactNode {
	return <UserAvatar user={useProfile(userId)} size={SENDER_AVATAR_SIZE} />;
}
