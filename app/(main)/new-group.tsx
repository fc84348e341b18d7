import type { ReactNode } from "react";
import { NewGroupScreen } from "@/components/groups/new-group-screen";

export default function NewGroupRoute(): ReactNode {
	return <NewGroupScreen type="group" />;
}
