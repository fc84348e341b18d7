import { FlashList } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import { isAdminRole, MAX_GROUP_MEMBERS } from "@tern/protocol/conversations";
import type { Member } from "@tern/protocol/members";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { Screen } from "@/components/ui/screen";
import { HeaderRow, ScreenHeader } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/search-field";
import { useClient } from "@/contexts/session-context";
import { useDebouncedQuery } from "@/hooks/useDebouncedQuery";
import { getMembersQuery } from "@/src/api/group-queries";
import { getMemberListTitle } from "@/src/utils/conversation-text";
import { filterMembers } from "@/src/utils/member-search";
import type { ConversationProps } from "./conversation-props";
import { MemberMenu } from "./member-menu";
import { MemberRow } from "./member-row";

export function MembersScreen({ conversation }: ConversationProps): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const [query, setQuery] = useState("");
	const [selectedMember, setSelectedMember] = useState<Member>();
	// One response holds a whole group. Only a larger channel is searched on the server.
	const isTruncated = conversation.memberCount > MAX_GROUP_MEMBERS && isAdminRole(conversation.role);
	const serverQuery = useDebouncedQuery(isTruncated ? query : "");
	const { data: members, error, refetch } = useQuery(getMembersQuery(useClient(), conversation.id, serverQuery));

	function renderContent(): ReactNode {
		if (!members) return <QueryPlaceholder error={error} onRetry={refetch} />;
		return (
			<FlashList
				data={filterMembers(members, query)}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => <MemberRow member={item} onSelect={setSelectedMember} />}
				ListEmptyComponent={
					<EmptyState
						icon={UserRoundSearch}
						title={t("contacts.noResultsTitle")}
						message={t("groups.members.noResultsMessage")}
					/>
				}
				ListFooterComponent={
					isTruncated && !query ? <ListRow color="textSecondary" title={t("groups.members.truncated")} /> : null
				}
				contentContainerStyle={{ paddingBottom: insets.bottom }}
				maintainVisibleContentPosition={{ disabled: true }}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
			/>
		);
	}

	return (
		<Screen>
			<ScreenHeader title={getMemberListTitle(conversation)} />
			<HeaderRow>
				<SearchField label={t("contacts.searchAll")} value={query} onChangeText={setQuery} />
			</HeaderRow>
			{renderContent()}
			{selectedMember && (
				<MemberMenu conversation={conversation} member={selectedMember} onClose={() => setSelectedMember(undefined)} />
			)}
		</Screen>
	);
}
