import type { ReactNode } from "react";
import { ErrorState } from "./error-state";
import { SkeletonRows } from "./skeleton-rows";

interface QueryPlaceholderProps {
	error: unknown;
	onRetry(): void;
}

/** Stands in for content that has not loaded: skeleton rows, or the failure once there is an `error`. */
export function QueryPlaceholder({ error, onRetry }: QueryPlaceholderProps): ReactNode {
	return error ? <ErrorState error={error} onRetry={onRetry} /> : <SkeletonRows />;
}
