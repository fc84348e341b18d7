import type { NotificationSettings } from "@tern/protocol/push";
import type { ReactNode } from "react";
import type { ListRowProps } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { updateNotificationSettings } from "@/src/actions/notifications";

interface NotificationSwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon"> {
	isOn: boolean;
	getChanges(settings: NotificationSettings): Partial<NotificationSettings>;
}

export function NotificationSwitchRow({ getChanges, ...props }: NotificationSwitchRowProps): ReactNode {
	const client = useClient();
	const update = useAction(() => updateNotificationSettings(client, getChanges));
	return <SwitchRow {...props} onChange={update.run} />;
}
