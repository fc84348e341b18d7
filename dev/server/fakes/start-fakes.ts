import { type FakeCodeDelivery, startFakeCodeDelivery } from "./fake-code-delivery";

export type Fakes = {
	codeDelivery: FakeCodeDelivery;
};

export async function startFakes(): Promise<Fakes> {
	return {
		codeDelivery: await startFakeCodeDelivery(),
	};
}
