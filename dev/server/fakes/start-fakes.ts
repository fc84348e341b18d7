import { type FakeCodeDelivery, startFakeCodeDelivery } from "./fake-code-delivery";
import { type FakeModelHost, startFakeModelHost } from "./fake-model-host";
import { type FakePush, startFakePush } from "./fake-push";

export type Fakes = {
	push: FakePush;
	codeDelivery: FakeCodeDelivery;
	modelHost: FakeModelHost;
};

export async function startFakes(): Promise<Fakes> {
	return {
		push: await startFakePush(),
		codeDelivery: await startFakeCodeDelivery(),
		modelHost: await startFakeModelHost(),
	};
}
