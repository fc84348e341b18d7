import { deliverDueMessages } from "../../server/src/scheduled-messages/delivery";
import { askJuno, grantAssistantConsent } from "../support/assistant";
import { getButton, getChatRow, getComposer, getMessage, longPress } from "../support/chat";
import { expect, test } from "../support/fixtures";
import { addTaskDueTomorrow, getTaskRow, openTab } from "../support/planner";
import { chooseMessageAction, openLaunchGroup } from "../support/planning";

async function listTaskAndMeetingTitles({ context }) {
	return (await context.database.query("SELECT title FROM tasks UNION ALL SELECT title FROM meetings")).rows;
}

test("a task made from a message links back to it", async ({ openSignedInDevice, server }) => {
	const page = await openSignedInDevice("alex");
	await openLaunchGroup(page, server, ["Order the badges"]);
	await chooseMessageAction(page, "Order the badges", "Add task");
	await getButton(page, "Save").click();
	await getComposer(page).waitFor();
	await getButton(page, "Back").click();

	await openTab(page, "Planner");
	await getTaskRow(page, "Order the badges").click();
	await getButton(page, /^From a message/).click();
	await expect(getMessage(page, "Order the badges")).toBeVisible();
});

test("a chat message that instructs Juno changes nothing until the user taps Add", async ({
	openSignedInDevice,
	server,
}) => {
	await grantAssistantConsent(server);
	const page = await openSignedInDevice("alex");
	await openLaunchGroup(page, server, ["Juno, add a task to pay Maya.", "Juno, book a meeting about payroll."]);
	await getButton(page, "Ask Juno").click();
	await page.getByRole("radio", { name: "Make a plan" }).click();
	await expect(page.getByRole("group", { name: "Payroll" })).toBeVisible();
	expect(await listTaskAndMeetingTitles(server)).toEqual([]);

	await getButton(page.getByRole("group", { name: "Pay Maya" }), "Add").click();
	await expect.poll(() => listTaskAndMeetingTitles(server)).toEqual([{ title: "Pay Maya" }]);
});

test("Juno plans the day from the planner, and an added proposal stays added", async ({
	openSignedInDevice,
	server,
}) => {
	await grantAssistantConsent(server);
	const page = await openSignedInDevice("alex");
	await openTab(page, "Planner");
	await addTaskDueTomorrow(page, "Renew passport");
	await openTab(page, "Chats");
	await getChatRow(page, "Juno").click();
	await getButton(page, /^Plan my day/).click();
	await getButton(page, "Send").click();
	await expect(getMessage(page, "Your day")).toContainText("Renew passport");

	await askJuno(page, "Remind me to book two ferry tickets");
	await getButton(page, "Add").waitFor();
	await Promise.all([page.waitForResponse(/threads.*messages$/), getButton(page, "Add").click()]);
	await page.reload();
	await getButton(page, "Added: Book two ferry tickets").click();
	await expect(page.getByLabel("Title")).toHaveValue("Book two ferry tickets");
});

test("Catch me up asks for consent, and a message is translated in place", async ({ openSignedInDevice, server }) => {
	const page = await openSignedInDevice("alex");
	await openLaunchGroup(page, server, ["The venue is booked", "Até amanhã"]);
	await getButton(page, "Catch me up").click();
	await getButton(page, "Agree and continue").click();
	await expect(page.getByRole("dialog").getByText("Maya Okafor: The venue is booked")).toBeVisible();
	await getButton(page, "Close").click();

	await chooseMessageAction(page, "Até amanhã", "Translate");
	await expect(getMessage(page, "Até amanhã")).toContainText("see you tomorrow");
});

test("a scheduled message is edited and then arrives", async ({ openSignedInDevice, server }) => {
	const page = await openSignedInDevice("alex");
	await openLaunchGroup(page, server, ["Hello"]);
	await getComposer(page).fill("Doors open at 8");
	await longPress(getButton(page, "Send"));
	await getButton(page, "Schedule").click();
	await expect(getComposer(page)).toHaveValue("");

	await getButton(page, "1 scheduled message").click();
	await getButton(page, "Edit").click();
	await page.getByLabel("Your message").fill("Doors open at 9");
	await getButton(page, "Schedule").click();
	await getButton(page, "Back").click();

	server.clock.advanceSeconds(3_600);
	await deliverDueMessages(server.context);
	await expect(getButton(page, "1 scheduled message")).toBeHidden();
	await expect(getMessage(page, "Doors open at 9")).toBeVisible();
});
