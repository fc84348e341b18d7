import type { ReactNode } from "react";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScrollContent } from "@/components/ui/scroll-content";

interface SettingsScreenProps {
	title: string;
	children: ReactNode;
}

export function SettingsScreen({ title, children }: SettingsScreenProps): ReactNode {
	return (
		<Screen>
			<ScreenHeader title={title} />
			<ScrollContent>{children}</ScrollContent>
		</Screen>
	);
}
