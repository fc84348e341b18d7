import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoticeCard } from "@/components/ui/notice-card";
import { useClient } from "@/contexts/session-context";
import { type ContactList, requestContactsAccess } from "@/src/actions/contacts";
import { getErrorText } from "@/src/utils/error-text";

interface ContactsAccessCardProps {
	contactsQuery: UseQueryResult<ContactList>;
}

/** Explains why no contacts are listed, and offers the step that fixes it. */
export function ContactsAccessCard({ contactsQuery: { data, error, refetch } }: ContactsAccessCardProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	if (error)
		return (
			<NoticeCard
				title={t("contacts.loadFailed")}
				message={getErrorText(error)}
				actionLabel={t("common.tryAgain")}
				onAction={refetch}
			/>
		);
	if (data?.permission === "denied") {
		return (
			<NoticeCard
				title={t("contacts.deniedTitle")}
				message={t("contacts.deniedMessage")}
				actionLabel={t("common.openSettings")}
				onAction={client.services.system.openSettings}
			/>
		);
	}
	if (data?.permission === "undetermined") {
		return (
			<NoticeCard
				title={t("contacts.promptTitle")}
				message={t("contacts.promptMessage")}
				actionLabel={t("contacts.allow")}
				onAction={() => requestContactsAccess(client)}
			/>
		);
	}
	return null;
}
