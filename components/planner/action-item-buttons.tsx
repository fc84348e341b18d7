import type { ActionItem, Meeting } from "@tern/protocol/meetings";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { useClient } from "@/contexts/session-context";
import { type Action, useAction } from "@/hooks/useAction";
import { useTasks } from "@/hooks/useTasks";
import { addActionItems, findActionItemTask } from "@/src/actions/linked-tasks";
import { playHaptic } from "@/src/utils/haptics";
import { SPACING } from "@/theme/metrics";
import { AddedButton } from "./added-button";

function useActionItemAddition(meetingId: string, items: ActionItem[]): Action<[]> {
	const client = useClient();
	return useAction(async () => {
		await addActionItems(client, meetingId, items);
		playHaptic("success");
	});
}

interface AddActionItemButtonProps {
	meetingId: string;
	item: ActionItem;
}

export function AddActionItemButton({ meetingId, item }: AddActionItemButtonProps): ReactNode {
	const { t } = useTranslation();
	const task = findActionItemTask(useTasks(), item.id);
	const addition = useActionItemAddition(meetingId, [item]);
	if (task) return <AddedButton title={item.title} onPress={() => router.navigate(`/task/${task.id}`)} />;
	return (
		<Button
			label={t("planning.actionItems.add")}
			aria-label={t("planning.actionItems.addLabel", { title: item.title })}
			icon={Plus}
			variant="elevated"
			size="small"
			onPress={addition.run}
			style={styles.addButton}
		/>
	);
}

interface AddAllActionItemsButtonProps {
	meeting: Meeting;
}

export function AddAllActionItemsButton({ meeting }: AddAllActionItemsButtonProps): ReactNode {
	const { t } = useTranslation();
	const tasks = useTasks();
	const addition = useActionItemAddition(meeting.id, meeting.actionItems);
	if (meeting.actionItems.every(({ id }) => findActionItemTask(tasks, id))) return null;
	return (
		<Button
			label={t("planning.actionItems.addAll")}
			variant="link"
			size="small"
			onPress={addition.run}
			style={styles.addAllButton}
		/>
	);
}

const styles = StyleSheet.create({
	addButton: { maxWidth: "50%", marginStart: SPACING.md },
	addAllButton: { marginVertical: -SPACING.md, paddingHorizontal: 0 },
});
