import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { Icon } from "@/components/ui/icon";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { Spinner } from "@/components/ui/spinner";
import { useAction } from "@/hooks/useAction";

interface ShareRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon"> {
	onShare(): Promise<void>;
}

/** A row that prepares a file and opens the share sheet. */
export function ShareRow({ onShare, ...props }: ShareRowProps): ReactNode {
	const { run, isPending } = useAction(onShare);
	const trailing = isPending ? <Spinner color="accent" /> : <Icon icon={Share} color="accent" size={20} />;
	return <ListRow {...props} trailing={trailing} onPress={run} />;
}
