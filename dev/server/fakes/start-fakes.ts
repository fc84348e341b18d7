import type { Clock } from "@tern/server/core/clock";
import { startFakeGoogleCalendar } from "./calendars/fake-google";
import { startFakeOutlookCalendar } from "./calendars/fake-outlook";
import type { FakeCalendarProvider } from "./calendars/provider-server";
import { type FakeCodeDelivery, startFakeCodeDelivery } from "./fake-code-delivery";
import { type FakeJanus, startFakeJanus } from "./fake-janus";
import { type FakeModelHost, startFakeModelHost } from "./fake-model-host";
import { type FakePush, startFakePush } from "./fake-push";
import { type FakeTranscriptionHost, startFakeTranscriptionHost } from "./fake-transcription-host";
import { type FakeStores, startFakeStores } from "./stores/fake-stores";

export type Fakes = {
	push: FakePush;
	stores: FakeStores;
	codeDelivery: FakeCodeDelivery;
	googleCalendar: FakeCalendarProvider;
	outlookCalendar: FakeCalendarProvider;
	janus: FakeJanus;
	modelHost: FakeModelHost;
	transcriptionHost: FakeTranscriptionHost;
};

export async function startFakes(clock: Clock): Promise<Fakes> {
	return {
		push: await startFakePush(),
		stores: await startFakeStores(clock),
		codeDelivery: await startFakeCodeDelivery(),
		googleCalendar: await startFakeGoogleCalendar(),
		outlookCalendar: await startFakeOutlookCalendar(),
		janus: await startFakeJanus(),
		modelHost: await startFakeModelHost(),
		transcriptionHost: await startFakeTranscriptionHost(),
	};
}
