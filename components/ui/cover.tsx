import { createContext, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";

interface Cover {
	/** An opaque view to show over every `Coverable`. */
	view?: ReactNode;
	/** Hides native modals, so that a screen beneath them can be used. */
	areModalsHidden?: boolean;
}

export const CoverContext = createContext<Cover>({});

interface CoverableProps {
	children: ReactNode;
}

/** Covered content stays mounted, out of reach of touch and screen readers. */
export function Coverable({ children }: CoverableProps): ReactNode {
	const { view } = use(CoverContext);
	const isCovered = view !== undefined;
	return (
		<>
			<View
				aria-hidden={isCovered}
				collapsable={false}
				pointerEvents={isCovered ? "none" : "auto"}
				style={styles.content}
			>
				{children}
			</View>
			{isCovered && <View style={StyleSheet.absoluteFill}>{view}</View>}
		</>
	);
}

const styles = StyleSheet.create({
	content: { flex: 1 },
});
