import type { ProductId } from "@tern/protocol/billing";
import { redeemReceipt } from "@tern/server/billing/redeem-receipt";
import type { ServerContext } from "@tern/server/context";
import { acceptInvitation, inviteToTeam } from "@tern/server/teams/invitations";
import { updateSeat } from "@tern/server/teams/members";
import { createTeam } from "@tern/server/teams/teams";
import type { DevServer } from "../dev-server";
import { SEED_ACCOUNTS } from "./accounts";

const { alex, daniel, kenji, ines, omar, priya } = SEED_ACCOUNTS;

async function seedSubscription({ context, fakes }: DevServer, userId: string, productId: ProductId): Promise<void> {
	const subscription = fakes.stores.table.addSubscription({ store: "apple", productId, purchaserId: userId });
	await redeemReceipt(context, userId, {
		store: "apple",
		receipt: await fakes.stores.apple.createReceipt(subscription),
	});
}

/** Past totals that vary from day to day and fall at weekends. */
async function seedTeamActivity({ database, clock }: ServerContext, teamId: string): Promise<void> {
	await database.query(
		`INSERT INTO team_activity (team_id, bucket_start, message_count, call_seconds, meeting_count)
		SELECT $1, bucket_start, weight * (150 - days_ago + days_ago * 37 % 70), weight * 60 * (25 + days_ago * 23 % 65),
			weight * (1 + days_ago * 7 % 4)
		FROM generate_series(1, 89) days_ago,
			date_trunc('hour', $2::timestamptz - make_interval(days => days_ago)) bucket_start,
			LATERAL (SELECT CASE WHEN extract(isodow FROM bucket_start) < 6 THEN 1 ELSE 0.12 END AS weight) weights`,
		[teamId, clock.now()],
	);
}

export async function seedBilling(server: DevServer): Promise<void> {
	const { context } = server;
	await seedSubscription(server, alex.id, "tern.pro.monthly");
	await seedSubscription(server, daniel.id, "tern.business.5.monthly");

	const { id: teamId } = await createTeam(context, daniel.id, "Harbour Studio");
	const adminRequest = { userId: daniel.id, teamId };
	await inviteToTeam(context, adminRequest, [alex.id, kenji.id, ines.id, omar.id, priya.id]);
	for (const { id } of [kenji, ines, priya, omar]) await acceptInvitation(context, { userId: id, teamId });
	await updateSeat(context, adminRequest, omar.id, false);
	await seedTeamActivity(context, teamId);
}
