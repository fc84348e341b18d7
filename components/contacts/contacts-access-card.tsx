import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { type ContactList, requestContactsAccess } from "@/src/actions/contacts";
import { getErrorText } from "@/src/utils/error-text";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/theme-context";

interface NoticeProps {
	title: string;
	message: string;
	actionLabel: string;
	onAction(): Promise<unknown>;
}

function Notice({ title, message, actionLabel, onAction }: NoticeProps): ReactNode {
	const styles = useStyles();
	const action = useAction(onAction);
	return (
		<View style={styles.card}>
			<Text variant="bodyStrong">{title}</Text>
			<Text variant="bodySmall" color="textSecondary">
				{message}
			</Text>
			<Button label={actionLabel} size="small" isBusy={action.isPending} onPress={action.run} style={styles.button} />
		</View>
	);
}

interface ContactsAccessCardProps {
	contactsQuery: UseQueryResult<ContactList>;
}

/** Explains why no contacts are listed, and offers the step that fixes it. */
export function ContactsAccessCard({ contactsQuery: { data, error, refetch } }: ContactsAccessCardProps): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	if (error)
		return (
			<Notice
				title={t("contacts.loadFailed")}
				message={getErrorText(error)}
				actionLabel={t("common.tryAgain")}
				onAction={refetch}
			/>
		);
	if (data?.permission === "denied") {
		return (
			<Notice
				title={t("contacts.deniedTitle")}
				message={t("contacts.deniedMessage")}
				actionLabel={t("common.openSettings")}
				onAction={client.services.system.openSettings}
			/>
		);
	}
	if (data?.permission === "undetermined") {
		return (
			<Notice
				title={t("contacts.promptTitle")}
				message={t("contacts.promptMessage")}
				actionLabel={t("contacts.allow")}
				onAction={() => requestContactsAccess(client)}
			/>
		);
	}
	return null;
}

const useStyles = createStylesHook((colors) => ({
	card: {
		gap: SPACING.xs,
		marginHorizontal: SPACING.xl,
		marginVertical: SPACING.md,
		padding: SPACING.xl,
		borderRadius: RADIUS.xl,
		backgroundColor: colors.surface,
	},
	button: { alignSelf: "flex-start", marginTop: SPACING.md },
}));
