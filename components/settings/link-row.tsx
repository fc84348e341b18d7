import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";

interface LinkRowProps extends Omit<ListRowProps, "onPress"> {
	href: Href;
}

export function LinkRow({ href, ...props }: LinkRowProps): ReactNode {
	return <ListRow hasChevron {...props} onPress={() => router.navigate(href)} />;
}
