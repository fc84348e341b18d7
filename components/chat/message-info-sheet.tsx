import { useQuery } from "@tanstack/react-query";
import type { Message, MessageInfo } from "@tern/protocol/messages";
import type { UserProfile } from "@tern/protocol/users";
import { t } from "i18next";
import type { ReactElement, ReactNode } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import { Emoji } from "@/components/emoji/emoji";
import { Card } from "@/components/ui/card";
import { ErrorState } from "@/components/ui/error-state";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { UserText } from "@/components/ui/user-text";
import { UserAvatar } from "@/components/user-avatar";
import { useClient } from "@/contexts/session-context";
import { useSenderName } from "@/hooks/useSenderName";
import { getMessageInfoQuery } from "@/src/api/message-queries";
import { formatDay, formatTime } from "@/src/utils/dates";
import { getMessagePreview } from "@/src/utils/message-preview";
import { getDisplayName } from "@/src/utils/names";
import { SPACING } from "@/theme/metrics";

interface UserEntry {
	user: UserProfile;
	emojiCode?: string;
}

interface UserSection {
	title: string;
	data: UserEntry[];
}

function buildSections({ poll }: Message, { receipts, reactions, votes }: MessageInfo): UserSection[] {
	const voteSections = (poll?.options ?? []).map((option, index) => ({
		title: option,
		data: votes.filter((vote) => vote.optionIndex === index),
	}));
	const receiptSections = (["read", "delivered", "sent"] as const).map((status) => ({
		title: t(`chat.info.receipts.${status}`),
		data: receipts.filter((receipt) => receipt.status === status),
	}));
	const sections = [...voteSections, { title: t("chat.info.reactions"), data: reactions }, ...receiptSections];
	return sections.filter((section) => section.data.length > 0);
}

function formatDayAndTime(time: string): string {
	return t("chat.dayAndTime", { day: formatDay(time), time: formatTime(time) });
}

function renderUser({ user, emojiCode }: UserEntry): ReactElement {
	return (
		<ListRow
			title={getDisplayName(user)}
			leading={<UserAvatar user={user} size={36} />}
			trailing={emojiCode && <Emoji emojiCode={emojiCode} size={28} />}
		/>
	);
}

interface MessageInfoSheetProps {
	message: Message;
	onClose(): void;
}

/** A message's times, and who voted, reacted, received and read. */
export function MessageInfoSheet({ message, onClose }: MessageInfoSheetProps): ReactNode {
	const { data: info, error, refetch } = useQuery(getMessageInfoQuery(useClient(), message));
	const senderName = useSenderName(message);
	const placeholder = error ? <ErrorState error={error} onRetry={refetch} /> : <Spinner style={styles.spinner} />;

	return (
		<Sheet title={t("chat.info.title")} onClose={onClose}>
			<SectionList
				sections={info ? buildSections(message, info) : []}
				keyExtractor={({ user }) => user.id}
				renderItem={({ item }) => renderUser(item)}
				stickySectionHeadersEnabled={false}
				renderSectionHeader={({ section }) => (
					<Text role="heading" variant="bodySmall" weight="semibold" color="textSecondary" style={styles.sectionTitle}>
						{t("chat.info.sectionTitle", { title: section.title, userCount: section.data.length })}
					</Text>
				)}
				ListHeaderComponent={
					<View style={styles.header}>
						<UserText
							text={getMessagePreview(message)}
							color="textSecondary"
							numberOfLines={2}
							style={styles.preview}
						/>
						<Card>
							<ListRow title={t("chat.info.from")} value={senderName} />
							<ListRow title={t("chat.info.sent")} value={formatDayAndTime(message.createdAt)} />
							{message.editedAt && <ListRow title={t("chat.info.edited")} value={formatDayAndTime(message.editedAt)} />}
							{message.expiresAt && (
								<ListRow title={t("chat.info.disappears")} value={formatDayAndTime(message.expiresAt)} />
							)}
						</Card>
					</View>
				}
				ListFooterComponent={info ? null : placeholder}
			/>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	header: { gap: SPACING.lg, paddingHorizontal: SPACING.xl },
	preview: { paddingHorizontal: SPACING.xs },
	sectionTitle: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
	spinner: { padding: SPACING.xxxl },
});
