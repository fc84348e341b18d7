import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Screen } from "./screen";

interface MessageScreenProps {
	children: ReactNode;
}

/** A screen that holds only an `EmptyState`. It scrolls, so that large text cannot push the buttons out of reach. */
export function MessageScreen({ children }: MessageScreenProps): ReactNode {
	const { bottom } = useSafeAreaInsets();
	return (
		<Screen>
			<ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}>
				{children}
			</ScrollView>
		</Screen>
	);
}
