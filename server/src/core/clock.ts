/** The source of the current time. Queries take the time as a parameter and never call SQL's `now()`. */
export interface Clock {
	now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export function addSeconds(time: Date, seconds: number): Date {
	return new Date(time.getTime() + seconds * 1000);
}
