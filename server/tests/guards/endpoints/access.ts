// Expected results by actor. The actors call in this order, so a permitted change comes after every refusal.

export const PUBLIC = { anonymous: "allowed" };
export const SIGNED_IN = { anonymous: "unauthenticated", owner: "allowed" };

export function allowMembers(refusal) {
	return { anonymous: "unauthenticated", nonMember: refusal, removedMember: refusal, member: "allowed" };
}

/** A member has the wrong role. */
export function allowOwner(refusal, memberRefusal = "forbidden") {
	return { ...allowMembers(refusal), member: memberRefusal, owner: "allowed" };
}

export const PRIVATE = allowOwner("not_found", "not_found");

/** For a list, which everyone may request: whether it contains the fixture's `id`. */
export const LISTED_FOR_MEMBERS = { ...allowMembers("omitted"), member: "listed" };
export const LISTED_FOR_OWNER = { ...allowOwner("omitted", "omitted"), owner: "listed" };
