import { createTask } from "@tern/server/planner/tasks";
import { SEED_ACCOUNTS } from "../../dev/server/seed/accounts";
import { getButton } from "../support/chat";
import { expect, test } from "../support/fixtures";
import {
	addTaskDueTomorrow,
	answerConsentPage,
	connectCalendar,
	getTaskRow,
	openTab,
	pickDateTime,
} from "../support/planner";

const NEXT_YEAR = new Date().getFullYear() + 1;

test("an event moved in Outlook while the link was expired moves its task after reconnecting", async ({
	openSignedInDevice,
	server,
}) => {
	const account = server.fakes.outlookCalendar.getAccount();
	const page = await openSignedInDevice("alex");
	await openTab(page, "Planner");
	await addTaskDueTomorrow(page, "Tax return");
	await connectCalendar(page, "Outlook Calendar");
	await expect.poll(() => account.listEvents()).toHaveLength(1);

	account.revokeGrant();
	account.updateEvent(account.listEvents()[0].id, {
		start: `${NEXT_YEAR}-06-02T10:00:00Z`,
		end: `${NEXT_YEAR}-06-02T10:30:00Z`,
	});
	await addTaskDueTomorrow(page, "Dentist");
	await page.getByText("Outlook Calendar expired. Tap to reconnect.").click();
	await answerConsentPage(page, "Reconnect Outlook Calendar", "Allow");
	await getButton(page, "Back").click();

	await expect(getTaskRow(page, "Tax return")).toContainText(`Jun 2, ${NEXT_YEAR}`);
});

test.describe("in Berlin", () => {
	test.use({ timezoneId: "Europe/Berlin" });

	test("a skipped time is refused, and a time after the clock change is stored in summer time", async ({
		openSignedInDevice,
		server,
	}) => {
		const page = await openSignedInDevice("alex");
		await openTab(page, "Planner");
		await getButton(page, "New task").click();
		await page.getByLabel("Title").fill("Stand-up");
		await getButton(page, "Tomorrow").click();

		await pickDateTime(page, "Deadline", "2027-03-28", "02:30");
		await getButton(page, "Save").click();
		await expect(page.getByText("doesn't exist on that day")).toBeVisible();

		await pickDateTime(page, "Deadline", "2027-03-29", "09:00");
		await getButton(page, "Save").click();
		await expect
			.poll(async () => (await server.context.database.query("SELECT deadline FROM tasks")).rows)
			.toEqual([{ deadline: "2027-03-29T07:00:00.000Z" }]);
	});

	test("the day view of a clock change has no skipped hour", async ({ openSignedInDevice }) => {
		const page = await openSignedInDevice("alex");
		await page.clock.setSystemTime("2027-03-28T10:00:00Z");
		await openTab(page, "Planner");
		await page.getByRole("radio", { name: "Calendar" }).click();
		await getButton(page, "New task").click();
		await page.getByLabel("Title").fill("Night train");
		await pickDateTime(page, "Deadline", "2027-03-28", "01:30");
		await getButton(page, "Save").click();
		await getButton(page, "Day view").click();

		await expect(page.getByText(/^[1-4]:00( AM)?$/)).toContainText(["1:00", "3:00", "4:00"]);
		await expect(page.getByText(/^2:00( AM)?$/)).toHaveCount(0);
	});
});

test.describe("in New York", () => {
	test.use({ timezoneId: "America/New_York" });

	test("a deadline set in Berlin shows in local time", async ({ openSignedInDevice, server }) => {
		await createTask(server.context, SEED_ACCOUNTS.alex.id, {
			title: "Stand-up",
			deadline: "2027-03-29T07:00:00.000Z",
		});
		const page = await openSignedInDevice("alex");
		await openTab(page, "Planner");
		await expect(getTaskRow(page, "Stand-up")).toContainText("3:00");
	});
});
