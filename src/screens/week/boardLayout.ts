import { DAYS_PER_WEEK } from "../../domain/events/weekLayout";
import { spacing } from "../../theme/tokens";

export const COLUMN_GAP = 6;
export const COLUMN_PADDING = 3;
export const COLUMN_HEADER_HEIGHT = 42;
export const BOARD_PADDING = spacing.md;

/** A card this close to a side of the board scrolls it. */
const EDGE_WIDTH = 32;

/** Below this the board scrolls sideways. */
const MIN_COLUMN_WIDTH = 88;
/** Below this a card has its checkbox above its title. */
export const COMFORTABLE_COLUMN_WIDTH = 104;

const BOARD_SPACING = 2 * BOARD_PADDING + (DAYS_PER_WEEK - 1) * COLUMN_GAP;

export const COMFORTABLE_BOARD_WIDTH = DAYS_PER_WEEK * COMFORTABLE_COLUMN_WIDTH + BOARD_SPACING;

export function getColumnWidth(boardWidth: number, fontScale: number): number {
  return Math.max(MIN_COLUMN_WIDTH * fontScale, (boardWidth - BOARD_SPACING) / DAYS_PER_WEEK);
}

export type Point = { x: number; y: number };

/** The visible part of the board in window coordinates, and how its columns lie in it. */
export type BoardGeometry = {
  x: number;
  y: number;
  width: number;
  height: number;
  columnWidth: number;
};

/** Returns the index of the column under `point`, which is in window coordinates, or null outside the board. */
export function findColumnIndex(
  board: BoardGeometry | null,
  scrollOffset: number,
  point: Point | null,
): number | null {
  "worklet";
  if (board === null || point === null) return null;
  const [x, y] = [point.x - board.x, point.y - board.y];
  if (x < 0 || x > board.width || y < 0 || y > board.height) return null;
  const index = Math.floor(
    (x + scrollOffset - BOARD_PADDING + COLUMN_GAP / 2) / (board.columnWidth + COLUMN_GAP),
  );
  return Math.max(0, Math.min(DAYS_PER_WEEK - 1, index));
}

/** Returns -1 when `point` is at the board's left edge, 1 at its right edge, 0 between, and null without a drag. */
export function findEdgeDirection(board: BoardGeometry | null, point: Point | null): -1 | 0 | 1 | null {
  "worklet";
  if (board === null || point === null) return null;
  if (point.x < board.x + EDGE_WIDTH) return -1;
  return point.x > board.x + board.width - EDGE_WIDTH ? 1 : 0;
}
