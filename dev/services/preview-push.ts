import { Alert, Platform } from "react-native";
import type { FakeDevice } from "./fake-device";
import { createFakePushService, type FakeNotification, type FakePushService } from "./fake-push";

const BANNER_STYLE = `position: fixed; top: 8px; left: 8px; right: 8px; z-index: 9999; display: flex; align-items: center;
	border-radius: 20px; background: #2b2f35; box-shadow: 0 8px 24px rgba(0, 0, 0, 0.3)`;
const BUTTON_STYLE =
	"all: unset; cursor: pointer; padding: 12px 16px; color: white; font: 14px/20px system-ui, sans-serif";
const LINE_STYLE = "display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap";

function createElement(tagName: string, style: string, ...children: (Node | string)[]): HTMLElement {
	const element = document.createElement(tagName);
	element.style.cssText = style;
	element.append(...children);
	return element;
}

function createBanner(push: FakePushService, notification: FakeNotification): HTMLElement {
	const openButton = createElement(
		"button",
		`${BUTTON_STYLE}; flex: 1; min-width: 0`,
		createElement("small", `${LINE_STYLE}; opacity: 0.7`, "Stand-in for a system notification"),
		createElement("strong", LINE_STYLE, notification.title),
		createElement("span", LINE_STYLE, notification.body),
	);
	openButton.onclick = () => push.tapNotification(notification);

	const dismissButton = createElement("button", BUTTON_STYLE, "✕");
	dismissButton.ariaLabel = "Dismiss notifications";
	dismissButton.onclick = () => push.dismissNotifications(() => true);

	const banner = createElement("section", BANNER_STYLE, openButton, dismissButton);
	banner.ariaLabel = "System notification";
	return banner;
}

/** Draws the newest notification over the page, and counts them in the tab's title. */
function showNotificationsInBrowser(push: FakePushService): void {
	const pageTitle = document.title;
	let banner: HTMLElement | undefined;
	let shownNotification: FakeNotification | undefined;
	push.onTrayChange = () => {
		const notification = push.notifications.at(-1);
		document.title = notification ? `(${push.notifications.length}) ${pageTitle}` : pageTitle;
		if (notification === shownNotification) return;
		shownNotification = notification;
		banner?.remove();
		banner = notification && document.body.appendChild(createBanner(push, notification));
	};
}

function showNotificationsAsAlerts(push: FakePushService): void {
	const shownNotifications = new WeakSet<FakeNotification>();
	push.onTrayChange = () => {
		const notification = push.notifications.at(-1);
		if (!notification || shownNotifications.has(notification)) return;
		shownNotifications.add(notification);
		Alert.alert(notification.title, notification.body, [
			{ text: "Dismiss" },
			{ text: "Open", onPress: () => push.tapNotification(notification) },
		]);
	};
}

/** The fake push service, with its notifications made visible. */
export function createPreviewPushService(apiUrl: string, device: FakeDevice): FakePushService {
	const push = createFakePushService(apiUrl, device);
	if (Platform.OS === "web") showNotificationsInBrowser(push);
	else showNotificationsAsAlerts(push);
	return push;
}
