import { expect, test } from "../support/fixtures";
import { addTaskDueTomorrow, connectCalendar, getTaskRow } from "../support/planner";

test("a task due tomorrow appears in Google Calendar, and marking it done sets progress to 100", async ({
	openSignedInDevice,
	server,
}) => {
	const page = await openSignedInDevice("alex");
	await connectCalendar(page, "Google Calendar");

	await addTaskDueTomorrow(page, "Renew passport");
	await expect
		.poll(() => server.fakes.googleCalendar.getAccount().listEvents())
		.toMatchObject([{ title: "Renew passport" }]);

	await page.getByRole("checkbox", { name: "Renew passport" }).click();
	await page.getByRole("radio", { name: "Done" }).click();
	await expect(getTaskRow(page, "Renew passport")).toContainText("100%");
});
