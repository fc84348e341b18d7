import { act, render, screen } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Overlay } from "@/components/ui/overlay";
import { ToastHost } from "@/components/ui/toast-host";
import { showToast } from "@/src/utils/toast";

jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.useFakeTimers();

beforeEach(() => jest.advanceTimersByTime(60_000));

function TestScreen({ overlayName }) {
	return (
		<SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
			<ToastHost />
			{overlayName && <Overlay key={overlayName} onClose={() => {}} />}
		</SafeAreaInsetsContext>
	);
}

function isModalVisible() {
	return screen.UNSAFE_getByType(Modal).props.visible;
}

it("a toast outlives the overlay that showed it", () => {
	render(<TestScreen overlayName="report" />);
	act(() => showToast("Report sent"));
	screen.rerender(<TestScreen />);
	expect(screen.getByText("Report sent")).toBeOnTheScreen();
});

if (Platform.OS === "ios") {
	it("an overlay waits until the one that it replaces has closed", () => {
		render(<TestScreen overlayName="menu" />);
		screen.rerender(<TestScreen overlayName="dialog" />);
		expect(isModalVisible()).toBe(false);
		act(() => jest.advanceTimersByTime(250));
		expect(isModalVisible()).toBe(true);
	});
}
