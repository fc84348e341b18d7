import { type FakeCodeDelivery, startFakeCodeDelivery } from "./fake-code-delivery";
import { type FakePush, startFakePush } from "./fake-push";

export type Fakes = {
	push: FakePush;
	codeDelivery: FakeCodeDelivery;
};

export async function startFakes(): Promise<Fakes> {
	return {
		push: await startFakePush(),
		codeDelivery: await startFakeCodeDelivery(),
	};
}
