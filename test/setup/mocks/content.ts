import type { EnrichedTextInputProps } from "react-native-enriched-html";

// The native editor keeps its own HTML. A test replaces it with fireEvent(editor, "typeHtml" or "tickHtml", html).
jest.mock("react-native-enriched-html", () => {
  const { createElement, useImperativeHandle, useRef } = require("react");

  function EnrichedTextInput({ ref, ...props }: EnrichedTextInputProps) {
    const htmlRef = useRef(props.defaultValue);
    const commandsRef = useRef([]);
    const commandNames = [
      "focus",
      "blur",
      "toggleH2",
      "toggleBold",
      "toggleUnorderedList",
      "toggleCheckboxList",
    ];
    useImperativeHandle(ref, () => ({
      ...Object.fromEntries(commandNames.map((name) => [name, () => commandsRef.current.push(name)])),
      getHTML: async () => htmlRef.current,
    }));

    function changeHtml(html: string, handlers: unknown[]) {
      htmlRef.current = html;
      for (const handler of handlers)
        if (typeof handler === "function") handler({ nativeEvent: { value: html } });
    }

    return createElement("EnrichedTextInput", {
      ...props,
      receivedCommands: commandsRef.current,
      onTypeHtml: (html: string) => changeHtml(html, [props.onChangeText, props.onChangeHtml]),
      onTickHtml: (html: string) => changeHtml(html, [props.onChangeHtml]),
    });
  }

  return { EnrichedTextInput };
});
