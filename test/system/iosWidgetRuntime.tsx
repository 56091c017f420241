import * as swiftUi from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";

/**
 * Evaluates a layout as the widget extension does: from its compiled string, with only @expo/ui in scope.
 * Returns its elements, depth first.
 */
export function evaluateLayout(layout, props, environment) {
  const createElement = (type, elementProps) => ({ type, props: elementProps });
  const scope = {
    ...swiftUi,
    ...modifiers,
    _jsx: createElement,
    _jsxs: createElement,
    _jsxDEV: createElement,
    _jsxFileName: "widget",
  };
  const render = new Function(...Object.keys(scope), `return (${layout});`)(...Object.values(scope));
  const flatten = (node) => (node?.props ? [node, ...[node.props.children].flat(2).flatMap(flatten)] : []);
  const elements = flatten(render(props, environment));
  const findAll = (type) =>
    elements.filter((element) => element.type === type).map((element) => element.props);
  return {
    texts: findAll(swiftUi.Text).map(({ children }) => children),
    links: findAll(swiftUi.Link).map(({ destination }) => destination),
    buttons: findAll(swiftUi.Button),
    rootModifiers: elements[0].props.modifiers,
  };
}
