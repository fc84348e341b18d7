import { ApiError } from "@tern/protocol/errors";
import type { Redis } from "ioredis";
import type pg from "pg";
import {
	type RateLimiterAbstract,
	RateLimiterMemory,
	RateLimiterPostgres,
	RateLimiterRedis,
	RateLimiterRes,
} from "rate-limiter-flexible";
import type { ServerConfig } from "../config";
import { hashWithSecret } from "./keys";

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** `points` per `duration` seconds. A durable limit is kept in PostgreSQL and survives a restart. */
const RATE_LIMITS = {
	authRequestsPerAddress: { points: 300, duration: MINUTE, isDurable: false },
	requestsPerUser: { points: 1_800, duration: MINUTE, isDurable: false },
	searchesPerUser: { points: 180, duration: MINUTE, isDurable: false },
	socketEventsPerUser: { points: 1_000, duration: 10, isDurable: false },
	groupsPerUser: { points: 200, duration: HOUR, isDurable: false },
	storeReceiptsPerUser: { points: 30, duration: MINUTE, isDurable: false },
	teamInvitationsPerUser: { points: 600, duration: HOUR, isDurable: false },
	reportsPerUser: { points: 100, duration: HOUR, isDurable: false },
	exportsPerUser: { points: 10, duration: HOUR, isDurable: false },
	assistantRepliesPerUser: { points: 60, duration: MINUTE, isDurable: false },
	uploadsPerUser: { points: 1_000, duration: HOUR, isDurable: false },
	ringsPerUser: { points: 40, duration: MINUTE, isDurable: false },
	meetingChangesPerUser: { points: 200, duration: HOUR, isDurable: false },
	roomJoinsPerUser: { points: 120, duration: MINUTE, isDurable: false },
	codesPerAddress: { points: 30, duration: HOUR, isDurable: true },
	hourlyCodesPerIdentifier: { points: 5, duration: HOUR, isDurable: true },
	dailyCodesPerIdentifier: { points: 10, duration: DAY, isDurable: true },
	contactNumbersPerUser: { points: 20_000, duration: DAY, isDurable: true },
};

type RateLimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
	/** Spends `points` of the budget of `key`. Throws `rate_limited` when it is exceeded. */
	consumePoints(name: RateLimitName, key: string, points?: number): Promise<void>;
}

/** With `redis`, processes share their budgets. Each counts for itself while Redis is unreachable. */
export function createRateLimiter(database: pg.Pool, config: ServerConfig, redis?: Redis): RateLimiter {
	const limiters: Partial<Record<RateLimitName, RateLimiterAbstract>> = {};

	function createLimiter(name: RateLimitName): RateLimiterAbstract {
		const { points, duration, isDurable } = RATE_LIMITS[name];
		const options = { keyPrefix: name, duration, points: Math.ceil(points * config.RATE_LIMIT_MULTIPLIER) };
		if (isDurable) {
			const tableOptions = { storeType: "pool", tableName: "rate_limits", tableCreated: true };
			return new RateLimiterPostgres({ ...options, ...tableOptions, storeClient: database });
		}
		const memoryLimiter = new RateLimiterMemory(options);
		// The socket event limit protects this process, and sharing it would add a round trip to every message.
		if (!redis || name === "socketEventsPerUser") return memoryLimiter;
		return new RateLimiterRedis({ ...options, storeClient: redis, insuranceLimiter: memoryLimiter });
	}

	return {
		async consumePoints(name, key, points = 1) {
			limiters[name] ??= createLimiter(name);
			const limiter = limiters[name];
			// Keys include phone numbers and IP addresses, which must not be stored.
			const storedKey =
				limiter instanceof RateLimiterMemory ? key : hashWithSecret(config.SERVER_SECRET, "rate-limit", key);
			try {
				await limiter.consume(storedKey, points);
			} catch (error) {
				if (!(error instanceof RateLimiterRes)) throw error;
				throw new ApiError("rate_limited", `${name} exceeds limit=${limiter.points} per ${limiter.duration} s`, {
					retryAfter: Math.ceil(error.msBeforeNext / 1000),
				});
			}
		},
	};
}
