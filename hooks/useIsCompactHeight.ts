import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/** Whether few lines of text fit the window, because the phone is small or the text is large. */
export function useIsCompactHeight(): boolean {
	const { height, fontScale } = useWindowDimensions();
	return height / fontScale < MIN_REGULAR_HEIGHT;
}
