import { MAX_AGENDA_ITEMS, type SharedAgenda, type Turn } from "@tern/protocol/assistant";
import { normalizeSearchText } from "@tern/protocol/text";
import dayjs from "dayjs";
import { sortBy } from "es-toolkit/array/sortBy";
import { t } from "i18next";
import { fetchCalendarEntries } from "@/src/api/agenda-queries";
import type { AppClient } from "@/src/client";
import { listTasks } from "./tasks";

/** Today and tomorrow. */
const SHARED_DAY_COUNT = 2;

/** Only the user's own words share the agenda. Nothing that the model writes can. */
export function isAgendaRequested(turns: Turn[]): boolean {
	const phrases = t("planning.agendaPhrases", { returnObjects: true });
	return turns
		.filter(({ role }) => role === "user")
		.map(({ content }) => ` ${normalizeSearchText(content).replace(/[^\p{L}\p{N}]+/gu, " ")} `)
		.some((words) => phrases.some((phrase) => words.includes(` ${phrase} `)));
}

export async function fetchSharedAgenda(client: AppClient): Promise<SharedAgenda> {
	const today = dayjs().startOf("day");
	const range = { from: today.toISOString(), to: today.add(SHARED_DAY_COUNT, "day").toISOString() };
	const entries = await fetchCalendarEntries(client, range);
	const openTasks = listTasks(client).filter(({ status }) => status === "open");
	const sortedTasks = sortBy(openTasks, [({ deadline }) => (deadline ? Date.parse(deadline) : Infinity)]);
	const items: SharedAgenda["items"] = [
		...entries.map(({ kind, title, startAt, endAt }) => ({ kind, title, startAt, endAt })),
		...sortedTasks.map(({ title, deadline }) => ({ kind: "task" as const, title, deadline: deadline ?? undefined })),
	];
	return { coversUntil: range.to, items: items.slice(0, MAX_AGENDA_ITEMS) };
}
