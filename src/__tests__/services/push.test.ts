import "@/src/i18n";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import { createNativePushService } from "@/src/services/push/native";

jest.mock("expo-task-manager");
jest.mock("expo-notifications", () => ({
	AndroidImportance: { HIGH: 6 },
	addNotificationResponseReceivedListener: () => ({ remove() {} }),
	clearLastNotificationResponse: jest.fn(),
	dismissNotificationAsync: jest.fn(),
	getDevicePushTokenAsync: jest.fn(),
	getLastNotificationResponse: jest.fn(),
	getPermissionsAsync: jest.fn(),
	getPresentedNotificationsAsync: jest.fn(),
	registerTaskAsync: async () => null,
	setBadgeCountAsync: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	setNotificationHandler: jest.fn(),
}));

const push = createNativePushService();
const [[, runBackgroundTask]] = TaskManager.defineTask.mock.calls;

function createNotification(identifier, data) {
	return { request: { identifier, content: { data } } };
}

test("the token is labelled with the platform's provider", async () => {
	Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: "abc" });
	expect(await push.registerDevice()).toEqual({ kind: Platform.select({ ios: "apns", android: "fcm" }), token: "abc" });
});

test("a permission that can still be requested is undetermined", async () => {
	Notifications.getPermissionsAsync.mockResolvedValue({ status: "denied", granted: false, canAskAgain: true });
	expect(await push.getPermission()).toBe("undetermined");
});

test("the background task passes a silent push's data to listeners", async () => {
	const listener = jest.fn();
	push.onMessage(listener);
	await runBackgroundTask({ data: { notification: null, data: { dataString: '{"type":"dismiss"}' } } });
	expect(listener).toHaveBeenCalledWith({ type: "dismiss" });
});

test("the tap that launched the app is reported and consumed", () => {
	const notification = createNotification("1", { route: "/chat/1", tag: "1" });
	Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
	const listener = jest.fn();
	push.onNotificationTap(listener);
	expect(listener).toHaveBeenCalledWith({ route: "/chat/1", tag: "1" });
	expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("a route outside the app is ignored", () => {
	const notification = createNotification("1", { route: "https://example.com", tag: "1" });
	Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
	const listener = jest.fn();
	push.onNotificationTap(listener);
	expect(listener).not.toHaveBeenCalled();
});

test("only matching notifications are dismissed", async () => {
	Notifications.getPresentedNotificationsAsync.mockResolvedValue([
		createNotification("first", { route: "/", tag: "1" }),
		createNotification("second", { route: "/", tag: "2" }),
		createNotification("ongoing-call", null),
	]);
	await push.dismissNotifications(({ tag }) => tag === "2");
	expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([["second"]]);
});

test("the badge is set only on iOS", async () => {
	await push.setBadgeCount(0);
	expect(Notifications.setBadgeCountAsync.mock.calls).toEqual(Platform.select({ ios: [[0]], android: [] }));
});
