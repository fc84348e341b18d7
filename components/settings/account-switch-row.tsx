import type { UpdateUserInput } from "@tern/protocol/users";
import type { ReactNode } from "react";
import type { ListRowProps } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useClient } from "@/contexts/session-context";
import { useAction } from "@/hooks/useAction";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { updateAccount } from "@/src/actions/account";

type BooleanSetting = keyof {
	[Key in keyof UpdateUserInput as UpdateUserInput[Key] extends boolean | undefined ? Key : never]: Key;
};

interface AccountSwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon"> {
	setting: BooleanSetting;
}

/** A switch for a setting that the server enforces. It moves only once the server has accepted the change. */
export function AccountSwitchRow({ setting, ...props }: AccountSwitchRowProps): ReactNode {
	const client = useClient();
	const user = useCurrentUser();
	const update = useAction((isOn: boolean) => updateAccount(client, { [setting]: isOn }));
	return <SwitchRow {...props} isOn={user[setting]} onChange={update.run} />;
}
