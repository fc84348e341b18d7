import settings from "./settings.json";

export const es = { settings };
