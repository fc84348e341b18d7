import { FlashList } from "@shopify/flash-list";
import { useQuery } from "@tanstack/react-query";
import { type Call, findParticipant } from "@tern/protocol/calls";
import type { UserProfile } from "@tern/protocol/users";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PeoplePicker } from "@/components/contacts/people-picker";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { HeaderRow, ScreenHeader } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/search-field";
import { UserAvatar } from "@/components/user-avatar";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { addCallParticipant } from "@/src/actions/calls";
import { getMembersQuery } from "@/src/api/group-queries";
import { filterMembers } from "@/src/utils/member-search";
import { getDisplayName } from "@/src/utils/names";
import { closeCallScreen } from "./call-gate";

interface GroupMemberListProps {
	conversationId: string;
	getRowProps(user: UserProfile): Partial<ListRowProps>;
}

function GroupMemberList({ conversationId, getRowProps }: GroupMemberListProps): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const [query, setQuery] = useState("");
	const { data: members, error, refetch } = useQuery(getMembersQuery(useClient(), conversationId));

	if (!members) return <QueryPlaceholder error={error} onRetry={refetch} />;
	return (
		<>
			<HeaderRow>
				<SearchField label={t("calls.searchMembers")} value={query} onChangeText={setQuery} />
			</HeaderRow>
			<FlashList
				data={filterMembers(members, query)}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => (
					<ListRow
						leading={<UserAvatar user={item} size={42} />}
						title={getDisplayName(item)}
						subtitle={`@${item.username}`}
						{...getRowProps(item)}
					/>
				)}
				keyboardShouldPersistTaps="handled"
				maintainVisibleContentPosition={{ disabled: true }}
				contentContainerStyle={{ paddingBottom: insets.bottom }}
			/>
		</>
	);
}

interface AddParticipantScreenProps {
	call: Call;
}

export function AddParticipantScreen({ call }: AddParticipantScreenProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const add = useAction(async (user: UserProfile) => {
		await addCallParticipant(client, call.id, user);
		closeCallScreen();
	});

	function getRowProps(user: UserProfile): Partial<ListRowProps> {
		const state = findParticipant(call, user.id)?.state;
		return state === "joined" || state === "ringing"
			? { value: t(`calls.participantStates.${state}`) }
			: { onPress: () => add.run(user) };
	}

	return (
		<>
			<ScreenHeader title={t("calls.addParticipant")} />
			{call.groupTitle === null ? (
				<PeoplePicker getRowProps={getRowProps} />
			) : (
				<GroupMemberList conversationId={call.conversationId} getRowProps={getRowProps} />
			)}
		</>
	);
}
