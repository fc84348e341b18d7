/** The Socket.IO namespace of the dev server that stands in for a phone's connection to its push provider. */
export const PUSH_DELIVERY_NAMESPACE = "/fake-push";

export interface DeliveredPush {
	/** Absent from a push that shows nothing. */
	alert?: { title: string; body: string };
	badgeCount?: number;
	data: unknown;
}
