import { useQuery } from "@tanstack/react-query";
import { normalizeUsername } from "@tern/protocol/users";
import { Redirect, useLocalSearchParams } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { INFO_AVATAR_SIZE } from "@/components/chat-info/info-identity";
import { Invitation } from "@/components/contacts/invitation";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SkeletonRows } from "@/components/ui/skeleton-rows";
import { UserAvatar } from "@/components/user-avatar";
import { useClient } from "@/contexts/session-context";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useOpenDirectChat } from "@/hooks/useOpenDirectChat";
import { getUserSearchQuery } from "@/src/api/user-queries";
import { getDisplayName } from "@/src/utils/names";

/** Opened by a user's invite link. */
export default function InviteRoute(): ReactNode {
	const { t } = useTranslation();
	const username = normalizeUsername(useLocalSearchParams<{ username: string }>().username);
	const { data: users, error, refetch } = useQuery(getUserSearchQuery(useClient(), username));
	const openChat = useOpenDirectChat();
	const isOwnLink = useCurrentUser().username === username;

	function renderContent(): ReactNode {
		if (error) return <ErrorState error={error} onRetry={refetch} />;
		if (!users) return <SkeletonRows />;
		const user = users.find((candidate) => candidate.username === username);
		if (!user)
			return (
				<EmptyState
					icon={UserRoundSearch}
					title={t("contacts.noResultsTitle")}
					message={t("contacts.unknownInvite", { username })}
				/>
			);
		return (
			<Invitation
				avatar={<UserAvatar user={user} size={INFO_AVATAR_SIZE} />}
				title={getDisplayName(user)}
				subtitle={t("contacts.invitedBy", { username })}
			>
				<Button
					label={t("contacts.startChat")}
					icon={MessageCircle}
					isBusy={openChat.isPending}
					onPress={() => openChat.run(user.id)}
				/>
			</Invitation>
		);
	}

	if (isOwnLink) return <Redirect href="/settings/profile" />;
	return (
		<Screen>
			<ScreenHeader />
			{renderContent()}
		</Screen>
	);
}
