import { useQuery } from "@tanstack/react-query";
import { getDefaultRole, isAdminRole, type MemberRole } from "@tern/protocol/conversations";
import type { Member } from "@tern/protocol/members";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Crown from "lucide-react-native/icons/crown";
import Flag from "lucide-react-native/icons/flag";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Shield from "lucide-react-native/icons/shield";
import ShieldOff from "lucide-react-native/icons/shield-off";
import UserRoundMinus from "lucide-react-native/icons/user-round-minus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { BlockDialog } from "@/components/reports/block-dialog";
import { ReportSheet } from "@/components/reports/report-sheet";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { openDirectConversation } from "@/src/actions/conversations";
import { removeMember, setMemberRole } from "@/src/actions/groups";
import { setUserBlocked } from "@/src/actions/safety";
import { getBlockedUsersQuery } from "@/src/api/block-queries";
import { getDisplayName } from "@/src/utils/names";
import { SPACING } from "@/theme/metrics";
import type { ConversationProps } from "./conversation-props";

interface MemberMenuProps extends ConversationProps {
	member: Member;
	onClose(): void;
}

/** What the user can do about one member. A choice that needs confirming replaces the menu with its dialog. */
export function MemberMenu({ conversation, member, onClose }: MemberMenuProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const [dialog, setDialog] = useState<"makeOwner" | "remove" | "block" | "report">();
	const { data: blockedUsers } = useQuery(getBlockedUsersQuery(client));
	const name = getDisplayName(member);
	const canManage = isAdminRole(conversation.role) && member.role !== "owner";
	const isAdmin = member.role === "admin";
	const choice = useAction(async (runChoice: () => Promise<void>) => {
		await runChoice();
		onClose();
	});

	function setRole(role: MemberRole): Promise<void> {
		return setMemberRole(client, conversation.id, member.id, role);
	}

	async function openDirectChat(): Promise<void> {
		router.navigate(`/chat/${await openDirectConversation(client, member.id)}`);
	}

	if (dialog === "block") return <BlockDialog user={member} onClose={onClose} />;
	if (dialog === "report") return <ReportSheet target={{ targetType: "user", userId: member.id }} onClose={onClose} />;
	if (dialog) {
		return (
			<ConfirmDialog
				title={t(`groups.members.${dialog}Title`, { name })}
				message={t(`groups.members.${dialog}Message`)}
				confirmLabel={t(`groups.members.${dialog}`)}
				isDestructive={dialog === "remove"}
				onConfirm={() => (dialog === "remove" ? removeMember(client, conversation.id, member.id) : setRole("owner"))}
				onClose={onClose}
			/>
		);
	}
	return (
		<Sheet title={name} onClose={onClose}>
			<ScrollView contentContainerStyle={styles.content}>
				<Card>
					<ListRow
						icon={MessageCircle}
						title={t("groups.members.message")}
						subtitle={`@${member.username}`}
						onPress={() => choice.run(openDirectChat)}
					/>
					{canManage && (
						<ListRow
							icon={isAdmin ? ShieldOff : Shield}
							title={t(isAdmin ? "groups.members.dismissAdmin" : "groups.members.makeAdmin")}
							onPress={() => choice.run(() => setRole(isAdmin ? getDefaultRole(conversation.type) : "admin"))}
						/>
					)}
					{conversation.role === "owner" && (
						<ListRow icon={Crown} title={t("groups.members.makeOwner")} onPress={() => setDialog("makeOwner")} />
					)}
				</Card>
				<Card>
					{canManage && (
						<ListRow
							icon={UserRoundMinus}
							color="danger"
							title={t("groups.members.remove")}
							onPress={() => setDialog("remove")}
						/>
					)}
					{blockedUsers?.some(({ id }) => id === member.id) ? (
						<ListRow
							icon={Ban}
							title={t("safety.unblock")}
							onPress={() => choice.run(() => setUserBlocked(client, member.id, false))}
						/>
					) : (
						<ListRow icon={Ban} color="danger" title={t("safety.block")} onPress={() => setDialog("block")} />
					)}
					<ListRow icon={Flag} color="danger" title={t("safety.report.label")} onPress={() => setDialog("report")} />
				</Card>
			</ScrollView>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl },
});
