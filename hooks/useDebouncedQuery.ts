import { useDebounce } from "use-debounce";

const SEARCH_DELAY_MS = 250;

/** The search text to send to the server. It changes once typing pauses. */
export function useDebouncedQuery(query: string): string {
	const [debouncedQuery] = useDebounce(query, SEARCH_DELAY_MS);
	return debouncedQuery;
}
