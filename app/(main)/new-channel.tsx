import type { ReactNode } from "react";
import { NewGroupScreen } from "@/components/groups/new-group-screen";

export default function NewChannelRoute(): ReactNode {
	return <NewGroupScreen type="channel" />;
}
