import { screen } from "@testing-library/react-native";
import { FAKE_BILLING_KEYS } from "@/dev/services/fake-billing";
import { purchaseProduct } from "@/src/actions/billing";
import { acceptTeamInvitation, createTeam, inviteToTeam } from "@/src/actions/teams";
import { configureBilling } from "../support/billing";
import { fillField, pressButton, renderApp } from "../support/render-app";
import { createDirectChat, createSignedInDevice } from "../support/test-client";
import { setUpServer } from "../support/test-server";

const server = setUpServer();
const BUY_PRO = "Get Pro for $7.99 a month";

async function renderPaywall(storedEntries = {}) {
	const device = await createSignedInDevice(server);
	configureBilling(device, storedEntries);
	await renderApp(device, "/paywall");
}

async function upgradeToPro() {
	await pressButton("See plans");
	await pressButton(BUY_PRO);
}

/** Ana administers a team in which Ben has a seat. */
async function renderTeam() {
	const { ana, ben } = await createDirectChat(server);
	await purchaseProduct(ana.client, "tern.business.5.monthly");
	await createTeam(ana.client, "Studio");
	const { teamId } = ana.client.stores.currentUser.get();
	await inviteToTeam(ana.client, teamId, [ben.client.userId]);
	await acceptTeamInvitation(ben.client, teamId);
	await renderApp(ana, "/team");
}

describe("the paywall", () => {
	test("compares the plans' rules", async () => {
		await renderPaywall();
		expect(await screen.findByLabelText("File size. Free: 500 MB. Pro: 2 GB. Business: 2 GB")).toBeOnTheScreen();
	});

	test("explains an unreachable store", async () => {
		await renderPaywall({ [FAKE_BILLING_KEYS.failure]: "offline" });
		expect(await screen.findByText(/Can't reach the store/)).toBeOnTheScreen();
	});

	test("offers to manage a restored subscription", async () => {
		await renderPaywall({ [FAKE_BILLING_KEYS.entitlement]: "tern.pro.monthly" });
		await pressButton("Restore purchases");
		expect(await screen.findByRole("button", { name: "Manage subscription" })).toBeOnTheScreen();
	});
});

describe("buying Pro", () => {
	test("lifts the file size limit", async () => {
		const { ana, conversationId } = await createDirectChat(server);
		ana.services.mediaPicker.pickFiles = async () => [
			{ kind: "file", uri: "file:///trip.zip", mime: "application/zip", fileName: "trip.zip", bytes: 700 * 1024 ** 2 },
		];
		await renderApp(ana, `/chat/${conversationId}`);
		await pressButton("Attach");
		await pressButton("File");
		await upgradeToPro();
		expect(await screen.findByText("trip.zip")).toBeOnTheScreen();
	});

	test("lifts a meeting limit and keeps the form", async () => {
		await renderApp(await createSignedInDevice(server), "/meeting/new");
		await fillField("Title", "Launch review");
		await pressButton("Allow recording", "switch");
		await upgradeToPro();
		await pressButton("Continue");
		await pressButton("Allow recording", "switch");
		expect(await screen.findByRole("switch", { name: "Allow recording", checked: true })).toBeOnTheScreen();
		expect(screen.getByLabelText("Title")).toHaveDisplayValue("Launch review");
	});
});

describe("a team admin", () => {
	test("frees a seat", async () => {
		await renderTeam();
		await pressButton(/Ben/);
		await pressButton("Free up this seat");
		expect(await screen.findByText("1 of 5 in use")).toBeOnTheScreen();
	});

	test("removes a member", async () => {
		await renderTeam();
		await pressButton(/Ben/);
		await pressButton("Remove from team");
		await pressButton("Remove");
		expect(await screen.findByText("1 member")).toBeOnTheScreen();
	});
});
