import type { ReactNode } from "react";
import { LegalDocument } from "@/components/legal-document";

export default function PrivacyRoute(): ReactNode {
	return <LegalDocument name="privacy" />;
}
