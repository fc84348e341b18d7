import { createContext } from "react";
import { type AnnotationStore, createAnnotationStore } from "@/src/stores/annotation-store";

/** The open chat's annotations. */
export const AnnotationStoreContext = createContext<AnnotationStore>(createAnnotationStore());
