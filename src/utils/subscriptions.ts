export type Unsubscribe = () => void;

export function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
	return () => {
		for (const unsubscribe of subscriptions) unsubscribe();
	};
}
