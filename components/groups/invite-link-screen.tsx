import { useQuery } from "@tanstack/react-query";
import Copy from "lucide-react-native/icons/copy";
import Link from "lucide-react-native/icons/link";
import Link2Off from "lucide-react-native/icons/link-2-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { INFO_AVATAR_SIZE, InfoIdentity } from "@/components/chat-info/info-identity";
import { ConversationAvatar } from "@/components/conversation-avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SkeletonRows } from "@/components/ui/skeleton-rows";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { createInviteLink, getInviteUrl, revokeInviteLink } from "@/src/actions/groups";
import { getInviteLinkQuery } from "@/src/api/group-queries";
import { copyText } from "@/src/utils/clipboard";
import { formatGroupSummary } from "@/src/utils/conversation-text";
import { getConversationTitle } from "@/src/utils/names";
import { SPACING } from "@/theme/metrics";
import type { ConversationProps } from "./conversation-props";

export function InviteLinkScreen({ conversation }: ConversationProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { data: link, error, refetch } = useQuery(getInviteLinkQuery(client, conversation.id));
	const [dialog, setDialog] = useState<"reset" | "revoke">();
	const title = getConversationTitle(conversation);
	const creation = useAction(() => createInviteLink(client, conversation.id));
	const sharing = useAction((url: string) =>
		client.services.system.shareText(t("groups.invite.shareText", { title, url })),
	);

	function renderContent(): ReactNode {
		// A link that failed to refresh may have been replaced, so it is not offered.
		if (error) return <ErrorState error={error} onRetry={refetch} />;
		if (!link) return <SkeletonRows />;
		if (!link.code) {
			return (
				<EmptyState icon={Link} title={t("groups.invite.emptyTitle")} message={t("groups.invite.emptyMessage")}>
					<Button label={t("groups.invite.create")} isBusy={creation.isPending} onPress={creation.run} />
				</EmptyState>
			);
		}
		const url = getInviteUrl(client, link.code);
		return (
			<ScrollContent>
				<InfoIdentity
					avatar={<ConversationAvatar conversation={conversation} size={INFO_AVATAR_SIZE} />}
					title={title}
					subtitle={formatGroupSummary(conversation)}
				/>
				<Card footer={t("groups.invite.hint")}>
					<Text selectable color="accent" isCentered style={styles.url}>
						{url}
					</Text>
				</Card>
				<Button label={t("groups.invite.share")} icon={Share} onPress={() => sharing.run(url)} />
				<Card>
					<ListRow icon={Copy} title={t("groups.invite.copy")} onPress={() => copyText(url)} />
					<ListRow icon={RotateCw} title={t("groups.invite.reset.label")} onPress={() => setDialog("reset")} />
					<ListRow
						icon={Link2Off}
						color="danger"
						title={t("groups.invite.revoke.label")}
						onPress={() => setDialog("revoke")}
					/>
				</Card>
			</ScrollContent>
		);
	}

	return (
		<Screen>
			<ScreenHeader title={t("groups.invite.title")} />
			{renderContent()}
			{dialog && (
				<ConfirmDialog
					title={t(`groups.invite.${dialog}.title`)}
					message={t(`groups.invite.${dialog}.message`)}
					confirmLabel={t(`groups.invite.${dialog}.label`)}
					isDestructive
					onConfirm={() =>
						dialog === "reset" ? createInviteLink(client, conversation.id) : revokeInviteLink(client, conversation.id)
					}
					onClose={() => setDialog(undefined)}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	url: { padding: SPACING.xl },
});
