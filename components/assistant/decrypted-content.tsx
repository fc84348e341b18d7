import { hasErrorCode } from "@tern/protocol/errors";
import type { ReactNode } from "react";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import type { SyncedData } from "@/hooks/useAssistantHistory";
import { LockedState } from "./locked-state";

interface DecryptedContentProps<Data> {
	query: SyncedData<Data>;
	children(data: Data): ReactNode;
}

/** Shows the locked, error or loading state of a query that needs the user's key, until it has data. */
export function DecryptedContent<Data>({
	query: { data, error, refetch },
	children,
}: DecryptedContentProps<Data>): ReactNode {
	if (hasErrorCode(error, "assistant_key_mismatch")) return <LockedState />;
	if (data !== undefined) return children(data);
	return <QueryPlaceholder error={error} onRetry={refetch} />;
}
