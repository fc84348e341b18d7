import { useQuery } from "@tanstack/react-query";
import { isAdminRole } from "@tern/protocol/conversations";
import type { Member } from "@tern/protocol/members";
import { router } from "expo-router";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ConversationProps } from "@/components/groups/conversation-props";
import { MemberMenu } from "@/components/groups/member-menu";
import { MEMBER_AVATAR_SIZE, MemberRow } from "@/components/groups/member-row";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { getMembersQuery } from "@/src/api/group-queries";
import { getGroupType, getMemberListTitle } from "@/src/utils/conversation-text";
import { getErrorText } from "@/src/utils/error-text";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

const PREVIEW_MEMBER_COUNT = 5;

export function MembersSection({ conversation }: ConversationProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { data: members, error, isLoading, refetch } = useQuery(getMembersQuery(useClient(), conversation.id));
	const [selectedMember, setSelectedMember] = useState<Member>();

	return (
		<View>
			<View style={styles.header}>
				<Text role="heading" variant="bodySmall" weight="semibold" color="textSecondary" style={styles.title}>
					{getMemberListTitle(conversation)}
				</Text>
				{members && members.length > PREVIEW_MEMBER_COUNT && (
					<Button
						label={t("groups.members.seeAll")}
						variant="link"
						size="small"
						onPress={() => router.navigate(`/chat/${conversation.id}/members`)}
						style={styles.seeAll}
					/>
				)}
			</View>
			<Card>
				{isAdminRole(conversation.role) && (
					<ListRow
						leading={
							<View style={styles.addIcon}>
								<Icon icon={UserRoundPlus} color="accent" size={20} />
							</View>
						}
						color="accent"
						title={t(`groups.${getGroupType(conversation)}.addMembers`)}
						onPress={() => router.navigate(`/chat/${conversation.id}/add-members`)}
					/>
				)}
				{members?.slice(0, PREVIEW_MEMBER_COUNT).map((member) => (
					<MemberRow key={member.id} member={member} onSelect={setSelectedMember} />
				))}
				{isLoading && <Spinner style={styles.spinner} />}
				{error && !members && (
					<ListRow icon={RotateCw} title={t("common.tryAgain")} subtitle={getErrorText(error)} onPress={refetch} />
				)}
			</Card>
			{selectedMember && (
				<MemberMenu conversation={conversation} member={selectedMember} onClose={() => setSelectedMember(undefined)} />
			)}
		</View>
	);
}

const useStyles = createStylesHook((colors) => ({
	header: { minHeight: SIZE.smallControl, flexDirection: "row", alignItems: "center" },
	title: { flex: 1 },
	seeAll: { paddingRight: 0 },
	addIcon: {
		width: MEMBER_AVATAR_SIZE,
		height: MEMBER_AVATAR_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.full,
		backgroundColor: colors.accentSubtle,
	},
	spinner: { padding: SPACING.xl },
}));
