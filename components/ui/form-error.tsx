import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Banner } from "./banner";

interface FormErrorProps {
	text: string | undefined;
}

/** A form's failure that belongs to no field. */
export function FormError({ text }: FormErrorProps): ReactNode {
	useAnnouncement(text);
	if (text === undefined) return null;
	return (
		<Banner variant="danger" icon={CircleAlert}>
			{text}
		</Banner>
	);
}
