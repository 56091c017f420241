import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { Pressable, ScrollView, Text, type TextStyle, View, type ViewStyle } from "react-native";
import {
  type ClickActionProps,
  FlexWidget,
  ListWidget,
  SvgWidget,
  TextWidget,
} from "react-native-android-widget";
import { SvgXml } from "react-native-svg";

type WidgetProps = ClickActionProps & {
  children?: ReactNode;
  style?: Record<string, unknown>;
  text?: string;
  maxLines?: number;
  svg?: string;
};

type ClickHandler = (click: ClickActionProps) => void;

function convertStyle(style: Record<string, unknown> = {}): ViewStyle & TextStyle {
  return Object.fromEntries(
    Object.entries(style).map(([name, value]) => [name, value === "match_parent" ? "100%" : value]),
  );
}

function convertNode(node: ReactNode, onClick: ClickHandler): ReactNode {
  if (!isValidElement<WidgetProps>(node)) return null;
  const { type, props } = node;
  const style = convertStyle(props.style);
  const children = Children.map(props.children, (child) => convertNode(child, onClick));
  if (type === TextWidget) {
    return (
      <Text numberOfLines={props.maxLines} style={style}>
        {props.text}
      </Text>
    );
  }
  if (type === SvgWidget) return <SvgXml xml={props.svg ?? null} style={style} />;
  if (type === ListWidget) return <ScrollView style={{ width: "100%" }}>{children}</ScrollView>;
  if (type !== FlexWidget) return convertNode((type as (props: WidgetProps) => ReactNode)(props), onClick);
  if (props.clickAction === undefined) return <View style={style}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel}
      onPress={() => onClick(props)}
      style={style}
    >
      {children}
    </Pressable>
  );
}

type Props = { widget: ReactElement; onClick: ClickHandler };

/** Draws the element tree of an Android widget with ordinary views. */
export function WidgetPreview({ widget, onClick }: Props): ReactNode {
  return convertNode(widget, onClick);
}
