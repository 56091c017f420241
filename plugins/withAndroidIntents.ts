import { CodeGenerator, type ConfigPlugin, withMainActivity } from "expo/config-plugins";

const INCOMING_INTENTS = "app.offhand.system.IncomingIntents";

const ON_CREATE = `    intent = ${INCOMING_INTENTS}.normalizeLaunchIntent(intent, savedInstanceState)`;

// React Native drops an intent that arrives before JavaScript runs. setIntent makes it the initial URL.
const ON_NEW_INTENT = `  override fun onNewIntent(intent: android.content.Intent) {
    val normalizedIntent = ${INCOMING_INTENTS}.normalizeShareIntent(intent)
    setIntent(normalizedIntent)
    super.onNewIntent(normalizedIntent)
  }
`;

/** Inserts `code` above the line that matches `anchor`, once. Throws when no line does. */
function insertCode(source: string, tag: string, anchor: RegExp, code: string): string {
  return CodeGenerator.mergeContents({ src: source, newSrc: code, tag, anchor, offset: 0, comment: "//" })
    .contents;
}

/** Passes MainActivity's intents through IncomingIntents, in modules/offhand-system. */
const withAndroidIntents: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const { modResults } = modConfig;
    const source = insertCode(modResults.contents, "offhand-launch-intent", /super\.onCreate\(/, ON_CREATE);
    modResults.contents = insertCode(source, "offhand-new-intent", /override fun onCreate\(/, ON_NEW_INTENT);
    return modConfig;
  });

export default withAndroidIntents;
