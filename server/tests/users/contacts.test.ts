import { describe, expect, it } from "vitest";
import { dumpDatabase } from "../support/database-dump";
import { setUpServer } from "../support/test-server";
import { addConfirmedIdentifier, createTestUser } from "../support/users";

const server = await setUpServer();
await addConfirmedIdentifier(server, await createTestUser(server, { username: "sol" }), "+5491155550142");
await addConfirmedIdentifier(server, await createTestUser(server, { username: "cleo" }), "+442079460958");

async function matchUsernames(regionCode, phoneNumbers) {
	const user = await createTestUser(server, { regionCode });
	const { body } = await user.api.post("/contacts/match", { phoneNumbers });
	return body.matches.map((match) => match.user.username);
}

describe("contact matching", () => {
	it.each(["11 5555-0142", "011 15 5555-0142", "+54 11 5555-0142"])(
		"finds an Argentine mobile saved as %s",
		async (phoneNumber) => {
			expect(await matchUsernames("AR", [phoneNumber])).toEqual(["sol"]);
		},
	);

	it("gives one match for two spellings and skips what is not a number", async () => {
		expect(await matchUsernames("GB", ["+44 (0)20 7946 0958", "020 7946 0958", "*100#"])).toEqual(["cleo"]);
	});

	it.each([
		"\u202a+44\u00a020\u00a07946\u20110958\u202c",
		"＋４４２０７９４６０９５８",
		"+٤٤٢٠٧٩٤٦٠٩٥٨",
		"011 44 20 7946 0958",
	])("reads %s", async (phoneNumber) => {
		expect(await matchUsernames("US", [phoneNumber])).toEqual(["cleo"]);
	});

	it("neither stores nor logs an unmatched number", async () => {
		await matchUsernames("US", ["+14155550166"]);
		expect((await dumpDatabase(server)) + server.logLines.join("")).not.toContain("4155550166");
	});

	it("names the limit when given more than 5,000 numbers", async () => {
		const user = await createTestUser(server);
		const { body } = await user.api.post("/contacts/match", { phoneNumbers: Array(5001).fill("1") });
		expect(body.error.fields.phoneNumbers).toContain("5000");
	});
});
