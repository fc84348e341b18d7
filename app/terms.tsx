import type { ReactNode } from "react";
import { LegalDocument } from "@/components/legal-document";

export default function TermsRoute(): ReactNode {
	return <LegalDocument name="terms" />;
}
