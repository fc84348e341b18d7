import type { PushToken } from "@tern/protocol/push";
import type { DeliveredPush } from "../push-delivery";
import { startFakeApns } from "./fake-apns";
import { startFakeFcm } from "./fake-fcm";
import type { FakeServer } from "./fake-server";

export interface AcceptedPush extends PushToken, DeliveredPush {
	isHighPriority: boolean;
	ttlSeconds: number;
}

type PushFault = "unregistered" | "unavailable" | "expired_credentials";

/** What both providers' fakes report to. */
export interface PushInbox {
	acceptPush(push: AcceptedPush): void;
	takeFault(token: string): PushFault | undefined;
}

/** APNs and FCM with one inbox. */
export interface FakePush extends FakeServer {
	listPushes(token: string): AcceptedPush[];
	failNextPush(token: string, fault: PushFault): void;
	onPush?(push: AcceptedPush): void;
}

export async function startFakePush(): Promise<FakePush> {
	const pushes: AcceptedPush[] = [];
	const faultsByToken = new Map<string, PushFault>();
	const inbox: PushInbox = {
		acceptPush(push) {
			pushes.push(push);
			fake.onPush?.(push);
		},
		takeFault(token) {
			const fault = faultsByToken.get(token);
			faultsByToken.delete(token);
			return fault;
		},
	};
	const [apns, fcm] = await Promise.all([startFakeApns(inbox), startFakeFcm(inbox)]);

	const fake: FakePush = {
		environment: { ...apns.environment, ...fcm.environment },
		listPushes: (token) => pushes.filter((push) => push.token === token),
		failNextPush: (token, fault) => void faultsByToken.set(token, fault),
		async stop() {
			await apns.stop();
			await fcm.stop();
		},
	};
	return fake;
}
