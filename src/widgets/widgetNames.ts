/** The names under which app.config.ts declares the widgets. */
export const WIDGET_NAMES = { today: "TodayWidget", type: "TypeWidget", dictate: "DictateWidget" } as const;
