import { FlashList } from "@shopify/flash-list";
import type { UserProfile } from "@tern/protocol/users";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { HeaderRow } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/search-field";
import { SkeletonRows } from "@/components/ui/skeleton-rows";
import { Text } from "@/components/ui/text";
import { UserAvatar } from "@/components/user-avatar";
import { usePeopleSearch } from "@/hooks/usePeopleSearch";
import type { DeviceContact } from "@/src/services/contacts/types";
import { getErrorText } from "@/src/utils/error-text";
import { getDisplayName } from "@/src/utils/names";
import { SPACING } from "@/theme/metrics";
import { ContactsAccessCard } from "./contacts-access-card";

const AVATAR_SIZE = 42;

type PickerRow =
	{ type: "title"; id: string } | ({ type: "user" } & UserProfile) | ({ type: "contact" } & DeviceContact);

function buildSection(title: string, people: (UserProfile | DeviceContact)[]): PickerRow[] {
	const rows = people.map(
		(entry): PickerRow => ("username" in entry ? { type: "user", ...entry } : { type: "contact", ...entry }),
	);
	return rows.length > 0 ? [{ type: "title", id: title }, ...rows] : [];
}

interface PeoplePickerProps {
	/** Shown above the people while the search field is empty. */
	header?: ReactNode;
	/** Says what a user's row does, and what it shows at its trailing edge. */
	getRowProps(user: UserProfile): Partial<ListRowProps>;
	/** When given, contacts who are not on Tern are listed with an Invite button. */
	onInvite?(): void;
}

/** Searches contacts, existing chats and usernames. */
export function PeoplePicker({ header, getRowProps, onInvite }: PeoplePickerProps): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const [query, setQuery] = useState("");
	const search = usePeopleSearch(query);
	const hasQuery = query.trim() !== "";
	const searchError = search.usernameQuery.error;
	const rows = [
		...buildSection(t("contacts.sections.contacts"), search.contactUsers),
		...buildSection(t("contacts.sections.chats"), search.chatUsers),
		...buildSection(t("contacts.sections.usernames"), search.otherUsers),
		...buildSection(t("contacts.sections.invite"), onInvite ? search.unregisteredContacts : []),
	];

	/** Includes the name from the address book when it differs, because the list is sorted and searched by it. */
	function formatSubtitle({ id, displayName, username }: UserProfile): string {
		const contactName = search.contactsQuery.data?.registeredContacts.find(({ user }) => user.id === id)?.contactName;
		return contactName && contactName !== displayName ? `${contactName} · @${username}` : `@${username}`;
	}

	function renderRow(row: PickerRow): ReactElement {
		switch (row.type) {
			case "title":
				return (
					<Text role="heading" variant="bodySmall" weight="semibold" color="textSecondary" style={styles.title}>
						{row.id}
					</Text>
				);
			case "user":
				return (
					<ListRow
						leading={<UserAvatar user={row} size={AVATAR_SIZE} />}
						title={getDisplayName(row)}
						subtitle={formatSubtitle(row)}
						{...getRowProps(row)}
					/>
				);
			case "contact":
				return (
					<ListRow
						leading={<Avatar id={row.id} name={row.name} size={AVATAR_SIZE} />}
						title={row.name}
						subtitle={row.phoneNumbers[0]}
						trailing={
							<Button
								label={t("contacts.invite")}
								aria-label={t("contacts.inviteName", { name: row.name })}
								variant="secondary"
								size="small"
								onPress={onInvite}
							/>
						}
					/>
				);
		}
	}

	function renderEmptyList(): ReactElement | null {
		if (search.isSearching) return <SkeletonRows />;
		if (searchError) return null;
		return hasQuery ? (
			<EmptyState icon={UserRoundSearch} title={t("contacts.noResultsTitle")} message={t("contacts.noResultsMessage")}>
				{onInvite && <Button label={t("contacts.shareInviteLink")} onPress={onInvite} />}
			</EmptyState>
		) : (
			<EmptyState icon={UserRoundSearch} title={t("contacts.emptyTitle")} message={t("contacts.emptyMessage")} />
		);
	}

	return (
		<>
			<HeaderRow>
				<SearchField
					label={t(
						search.contactsQuery.data?.permission === "granted" ? "contacts.searchAll" : "contacts.searchUsername",
					)}
					value={query}
					onChangeText={setQuery}
				/>
			</HeaderRow>
			{searchError && (
				<Banner variant="danger" icon={CircleAlert} style={styles.banner}>
					{getErrorText(searchError)}
				</Banner>
			)}
			<FlashList
				data={rows}
				keyExtractor={(row) => `${row.type}:${row.id}`}
				getItemType={(row) => row.type}
				renderItem={({ item }) => renderRow(item)}
				ListHeaderComponent={
					hasQuery ? null : (
						<>
							{header}
							<ContactsAccessCard contactsQuery={search.contactsQuery} />
						</>
					)
				}
				ListEmptyComponent={renderEmptyList()}
				maintainVisibleContentPosition={{ disabled: true }}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
				contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xl }}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	title: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
	banner: { marginHorizontal: SPACING.xl },
});
