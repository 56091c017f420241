import type { EventKind } from "../../../types/entities";

export type EventReading = { kind: EventKind; person: string | null };
