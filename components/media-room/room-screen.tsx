import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { Screen } from "@/components/ui/screen";
import { ColorSchemeContext } from "@/theme/theme-context";

interface RoomScreenProps {
	children: ReactNode;
}

/** The root of a call's or meeting's screen, which is always dark. */
export function RoomScreen({ children }: RoomScreenProps): ReactNode {
	return (
		<ColorSchemeContext value="dark">
			<StatusBar style="light" />
			<Screen>{children}</Screen>
		</ColorSchemeContext>
	);
}
