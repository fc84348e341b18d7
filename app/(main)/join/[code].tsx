import { useQuery } from "@tanstack/react-query";
import { hasErrorCode } from "@tern/protocol/errors";
import { Redirect, useLocalSearchParams } from "expo-router";
import Link2Off from "lucide-react-native/icons/link-2-off";
import Megaphone from "lucide-react-native/icons/megaphone";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { INFO_AVATAR_SIZE } from "@/components/chat-info/info-identity";
import { Invitation } from "@/components/contacts/invitation";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useRecord } from "@/hooks/useStore";
import { joinConversation } from "@/src/actions/conversations";
import { getInvitePreviewQuery } from "@/src/api/group-queries";
import { formatGroupSummary } from "@/src/utils/conversation-text";

/** Opened by a group's or channel's invite link. Members go straight to the chat. */
export default function JoinRoute(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const { code } = useLocalSearchParams<{ code: string }>();
	const { data: preview, error, refetch } = useQuery(getInvitePreviewQuery(client, code));
	const conversation = useRecord(client.stores.conversations, preview?.conversationId);
	const joining = useAction(() => joinConversation(client, code));

	function renderContent(): ReactNode {
		if (hasErrorCode(error, "invalid_invite_link") || hasErrorCode(error, "invalid_input"))
			return <EmptyState icon={Link2Off} title={t("common.notFoundTitle")} message={t("common.notFoundMessage")} />;
		if (!preview) return <QueryPlaceholder error={error} onRetry={refetch} />;
		const { conversationId, type, title, description } = preview;
		return (
			<Invitation
				avatar={
					<Avatar
						id={conversationId}
						name={title}
						icon={type === "channel" ? Megaphone : Users}
						size={INFO_AVATAR_SIZE}
					/>
				}
				title={title}
				subtitle={formatGroupSummary(preview)}
				description={description}
			>
				<Button label={t(`groups.${type}.join`)} isBusy={joining.isPending} onPress={joining.run} />
			</Invitation>
		);
	}

	if (conversation) return <Redirect href={`/chat/${conversation.id}`} />;
	return (
		<Screen>
			<ScreenHeader />
			{renderContent()}
		</Screen>
	);
}
