import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import { TaskEditor } from "@/components/planner/task-editor";

export default function NewTaskRoute(): ReactNode {
	const { date } = useLocalSearchParams();
	return <TaskEditor date={z.iso.date().safeParse(date).data} />;
}
