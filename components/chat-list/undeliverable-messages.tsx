//icons circle-alert copy trash
/** Unsent messages whose chat is gone, so that the user can still copy or delete them. */
export function UndeliverableMessages(): ReactNode {
	const { t } = useTranslation();
	const client = useClient();
	const conversations = useRecords(client.stores.conversations);
	const messages = useRecords(client.stores.outbox)
		.filter(
			({ status, payload }) => status === "failed" && !conversations.some(({ id }) => id === payload.conversationId),
		)
		.map((item) => getUnsentMessage(item, client.userId));
	const [message] = messages;
	const [isOpen, setIsOpen] = useState(false);

	if (!message) return null;
	const { body, clientId } = message;
	const title = t("groups.undeliverable", { count: messages.length });
	const actions: MenuAction[] = [
		...(body ? [{ label: t("common.copy"), icon: Copy, onPress: () => copyText(body) }] : []),
		{
			label: t("common.delete"),
			icon: Trash,
			isDestructive: true,
			onPress: () => deleteUnsentMessage(client, clientId),
		},
	];
	return (
		<>
			<ListRow
				icon={CircleAlert}
				color="danger"
				title={title}
				subtitle={t("groups.undeliverableReason")}
				hasChevron
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<ActionSheet
					title={title}
					message={getMessagePreview(message)}
					actions={actions}
					onClose={() => setIsOpen(false)}
				/>
			)}
		</>
	);
}
