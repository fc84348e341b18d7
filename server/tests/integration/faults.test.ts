import { expect, test } from "vitest";
import { runFaults } from "../../../dev/server/fault-run/run-faults";

test("no acknowledged message is lost, duplicated or reordered under faults", { timeout: 600_000 }, async () => {
	expect(await runFaults({ seed: 1, minMessageCount: 7_000, senderCount: 10, idleClientCount: 200 })).toMatchObject({
		acknowledgedCount: 7_004,
		lostCount: 0,
		duplicatedCount: 0,
		reorderedCount: 0,
	});
});
