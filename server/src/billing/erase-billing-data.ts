import type { ServerContext } from "../context";
import { changeEntitlements } from "../plans/change-entitlements";
import {
	deleteInvitationsOfUser,
	deleteTeamMember,
	deleteTeamOfAdmin,
	listUserIdsWithTeammates,
} from "../teams/queries";
import { deleteSubscriptions } from "./queries";

/**
 * Deletes a user's subscriptions, invitations, team membership and any team that they administer.
 * Call it after `users.deleted_at` is committed, or a store notification can bind a subscription to the user again.
 * The store keeps billing until the user cancels there, and another account can restore the subscription.
 */
export function eraseBillingData(context: ServerContext, userId: string): Promise<void> {
	return changeEntitlements(context, async (transaction) => {
		const affectedUserIds = await listUserIdsWithTeammates(transaction, [userId]);
		await deleteSubscriptions(transaction, userId);
		await deleteInvitationsOfUser(transaction, userId);
		await deleteTeamMember(transaction, userId);
		await deleteTeamOfAdmin(transaction, userId);
		return affectedUserIds;
	});
}
