import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { useTheme } from "../../theme";

const PAGE = "M32 12h48a10 10 0 0 1 10 10v66a10 10 0 0 1-10 10H32a10 10 0 0 1-10-10V22a10 10 0 0 1 10-10z";
const BUBBLE =
  "M26 18h56a16 16 0 0 1 16 16v32a16 16 0 0 1-16 16H50L30 98V82h-4a16 16 0 0 1-16-16V34a16 16 0 0 1 16-16z";
const BOARD = "M24 22h62a12 12 0 0 1 12 12v50a12 12 0 0 1-12 12H24a12 12 0 0 1-12-12V34a12 12 0 0 1 12-12z";

/** A filled shape and the lines drawn on it, on a 136 by 108 canvas. */
const DRAWINGS = {
  capture: { shape: BUBBLE, lines: "M37 51l12 12 23-26" },
  question: { shape: BUBBLE, lines: "M44 41a10 10 0 1 1 15 9c-4 2-5 4-5 8M54 68v.5" },
  list: { shape: PAGE, lines: "M35 36l4 4 7-8M55 36h22M35 56l4 4 7-8M55 56h22M36 77h8M55 77h15" },
  project: { shape: BOARD, lines: "M34 78V66M48 78V56M62 78V61M76 78V42" },
  note: { shape: PAGE, lines: "M37 34h26M37 49h38M37 62h38M37 75h22" },
  event: { shape: BOARD, lines: "M12 44h86M34 14v15M76 14v15M34 61h3M54 61h3M74 61h3M34 78h3M54 78h3" },
  star: { shape: "M56 12l13 28 31 4-23 21 6 31-27-15-27 15 6-31-23-21 31-4z", lines: "" },
  search: {
    shape: "M52 16a32 32 0 1 1 0 64 32 32 0 0 1 0-64z",
    lines: "M76 72l22 24M36 46a17 17 0 0 1 14-15",
  },
  people: {
    shape: "M54 16a18 18 0 1 1 0 36 18 18 0 0 1 0-36zM18 96c0-22 16-34 36-34s36 12 36 34z",
    lines: "M108 70v20M98 80h20",
  },
  trash: {
    shape: "M26 32h62l-5 56a10 10 0 0 1-10 9H41a10 10 0 0 1-10-9z",
    lines: "M18 32h78M44 31V18h26v13M48 50v30M66 50v30",
  },
  cloud: {
    shape: "M34 90a22 22 0 0 1-3-44 29 29 0 0 1 56-1 23 23 0 0 1 1 45z",
    lines: "M60 76V52M50 61l10-10 10 10",
  },
  problem: { shape: PAGE, lines: "M56 34v26M56 74v.5" },
} as const;

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { colors } = useTheme();
  const { shape, lines } = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg width={136} height={108} viewBox="0 0 136 108">
        <Circle
          cx={102}
          cy={34}
          r={24}
          fill={colors.accentContainer}
          stroke={colors.favorite}
          strokeWidth={2.5}
        />
        <G stroke={colors.primary} strokeLinecap="round" strokeLinejoin="round">
          <Path d={shape} fill={colors.primaryContainer} strokeWidth={2.5} />
          <Path d={lines} fill="none" strokeWidth={3.5} />
        </G>
      </Svg>
    </View>
  );
}
