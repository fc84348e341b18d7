import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { nativeDateTimePickerService } from "@/src/services/date-time-picker/native";

jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: jest.fn(),
	DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Picker } = nativeDateTimePickerService;
const isAndroid = Platform.OS === "android";

beforeEach(() => jest.clearAllMocks());

function renderPicker(mode, value) {
	const onChange = jest.fn();
	render(<Picker mode={mode} value={value} onChange={onChange} onClose={() => {}} />);
	const [nativeProps] = (isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall;
	return { onChange, nativeProps };
}

test("the picker opens in UTC on the given date", () => {
	const { nativeProps } = renderPicker("date", "2027-03-28");
	expect(nativeProps).toMatchObject({ timeZoneName: "UTC", value: new Date("2027-03-28T12:00:00Z") });
});

test.each([
	["date", "2027-01-01", "2027-03-28"],
	["time", "09:00", "02:30"],
])("a picked %s is reported as wall-clock text", (mode, value, expectedValue) => {
	const { onChange, nativeProps } = renderPicker(mode, value);
	nativeProps.onValueChange({}, new Date("2027-03-28T02:30:00Z"));
	expect(onChange).toHaveBeenCalledWith(expectedValue);
});

if (isAndroid) {
	test("a re-render does not reset the open dialog", () => {
		renderPicker("time", "09:00");
		screen.rerender(<Picker mode="time" value="09:00" onChange={() => {}} onClose={() => {}} />);
		expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
	});
}
