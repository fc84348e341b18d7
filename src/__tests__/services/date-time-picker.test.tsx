import DateTimePicker from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { nativeDateTimePickerService } from "@/src/services/date-time-picker/native";

jest.mock("@react-native-community/datetimepicker", () => () => null);

function renderPicker(mode, value) {
	const onChange = jest.fn();
	render(<nativeDateTimePickerService.Picker mode={mode} value={value} onChange={onChange} onClose={() => {}} />);
	return { onChange, nativeProps: screen.UNSAFE_getByType(DateTimePicker).props };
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
