import dayjs from "dayjs";
import { grantAssistantConsent } from "../support/assistant";
import { toggleControl } from "../support/calls";
import { getButton } from "../support/chat";
import { expect } from "../support/fixtures";
import { endMeeting } from "../support/meetings";
import { connectCalendar, openTab } from "../support/planner";
import { chooseMessageAction, openLaunchGroup } from "../support/planning";
import { test } from "../support/webrtc";

test("a group message leads to a meeting, its summary, a task and a calendar event @webrtc", async ({
	openSignedInDevice,
	server,
}) => {
	test.slow();
	const { modelHost, transcriptionHost, googleCalendar } = server.fakes;
	await grantAssistantConsent(server);
	const page = await openSignedInDevice("alex");
	await connectCalendar(page, "Google Calendar");
	await openTab(page, "Chats");

	await openLaunchGroup(page, server, ["Let's meet to discuss the launch plan."]);
	await chooseMessageAction(page, "Let's meet", "Ask Juno");
	await page.getByRole("radio", { name: "Make a plan" }).click();
	await getButton(page, "Add").click();
	await getButton(page, "Find a time").click();
	await page
		.getByRole("dialog")
		.getByRole("button", { name: /\d:\d\d/ })
		.first()
		.click();
	await page.getByRole("switch", { name: "Allow recording" }).click();
	await getButton(page, "Schedule meeting").click();
	await expect(page.getByText("Daniel Reed")).toBeVisible();
	await getButton(page, "Back").click();
	await getButton(page, /Launch plan/).click();

	const deadline = dayjs().add(10, "day").format("YYYY-MM-DD");
	const actionItems = [{ title: "Order the badges", owner: "Alex", deadline }];
	transcriptionHost.recognizeSpeech = async () => "I'll order the badges within ten days.";
	modelHost.enqueueResponse({ text: JSON.stringify({ overview: "The launch is on.", decisions: [], actionItems }) });
	await getButton(page, "Start").click();
	await getButton(page, "Start meeting").click();
	await toggleControl(page, "Record");
	const banner = page.getByText("This meeting is being recorded").locator("..");
	await expect(banner).toContainText(/0:(0[6-9]|[1-5]\d)/, { timeout: 60_000 });
	await endMeeting(page);

	await getButton(page, "Add all").click({ timeout: 240_000 });
	await expect
		.poll(() => googleCalendar.getAccount().listEvents())
		.toMatchObject([{ title: "Order the badges", start: dayjs(`${deadline}T17:00`).toISOString() }]);
});
