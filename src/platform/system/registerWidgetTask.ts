import type { WidgetTaskHandler } from "../../types/adapters/system";

/** A browser has no widgets. */
export function registerWidgetTask(_handleTask: WidgetTaskHandler): void {}
