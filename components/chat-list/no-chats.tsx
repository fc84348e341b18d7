import { router } from "expo-router";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FirstSyncPlaceholder } from "@/components/first-sync-placeholder";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useStoreValue } from "@/hooks/useStore";
import { shareInviteLink } from "@/src/actions/contacts";

export function NoChats(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const hasLoadedChatList = useStoreValue(client.stores.hasLoadedChatList);
	const catchUpError = useStoreValue(client.stores.catchUpError);
	const invite = useAction(() => shareInviteLink(client));
	if (!hasLoadedChatList) return <FirstSyncPlaceholder error={catchUpError} />;
	return (
		<EmptyState title={t("chatList.emptyTitle")} message={t("chatList.emptyMessage")}>
			<Button label={t("chatList.findContacts")} icon={UserRoundSearch} onPress={() => router.navigate("/new-chat")} />
			<Button label={t("contacts.shareInviteLink")} variant="link" onPress={invite.run} />
		</EmptyState>
	);
}
