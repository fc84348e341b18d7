import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { UserAvatar } from "@/components/user-avatar";
import { useClient } from "@/contexts/session-context";
import { getMembersQuery } from "@/src/api/group-queries";
import { filterMembers } from "@/src/utils/member-search";
import { completeMention, findMentionQuery } from "@/src/utils/mentions";
import { getDisplayName } from "@/src/utils/names";
import { FLOATING_SHADOW, SIZE } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";
import type { ConversationProps } from "./conversation-props";

const MAX_SUGGESTION_COUNT = 20;

interface MentionSuggestionsProps extends ConversationProps {
	text: string;
	cursorIndex: number;
	onChangeText(text: string): void;
}

/** Offers a group's members while an "@" is being typed. */
export function MentionSuggestions({
	conversation,
	text,
	cursorIndex,
	onChangeText,
}: MentionSuggestionsProps): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const client = useClient();
	// The cursor moves only after a completion is rendered, and until then still points into the mention.
	const [completedText, setCompletedText] = useState<string>();
	const query =
		conversation.type === "group" && text !== completedText ? findMentionQuery(text, cursorIndex) : undefined;
	const { data: members = [] } = useQuery({
		...getMembersQuery(client, conversation.id),
		enabled: query !== undefined,
	});

	function handleSelect(username: string): void {
		const newText = completeMention(text, cursorIndex, username);
		setCompletedText(newText);
		onChangeText(newText);
	}

	if (query === undefined) return null;
	const suggestions = filterMembers(members, query).filter(({ id }) => id !== client.userId);
	if (suggestions.length === 0) return null;
	return (
		<Card style={styles.card}>
			<ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
				{suggestions.slice(0, MAX_SUGGESTION_COUNT).map((member) => (
					<ListRow
						key={member.id}
						aria-label={t("groups.mention", { name: getDisplayName(member) })}
						leading={<UserAvatar user={member} size={30} />}
						title={getDisplayName(member)}
						subtitle={`@${member.username}`}
						onPress={() => handleSelect(member.username)}
					/>
				))}
			</ScrollView>
		</Card>
	);
}

const useStyles = createStylesHook((colors) => ({
	card: {
		borderWidth: StyleSheet.hairlineWidth,
		borderColor: colors.border,
		backgroundColor: colors.surfaceElevated,
		boxShadow: FLOATING_SHADOW,
	},
	// Part of a row shows that the list scrolls.
	list: { maxHeight: 3 * SIZE.control },
}));
