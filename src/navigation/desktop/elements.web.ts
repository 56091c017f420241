import { type Direction, findNeighbor, type Frame } from "./findNeighbor";
import type { EntityReference, EntityType } from "../../types/entities";

/** ItemTouchable sets the attribute. The sidebar's items are not selectable. */
const ITEM_SELECTOR = "[data-item]:not([role=navigation] *)";
const TEXT_INPUT_SELECTOR = "input:not([type=checkbox]), textarea, [contenteditable=true]";
const MODAL_SELECTOR = "[aria-modal=true]";
const CHOICE_SELECTOR = ":is([role=menuitem], [role=radio]):not([aria-disabled=true])";

export const IS_APPLE_DEVICE = /Mac|iPhone|iPad/.test(navigator.userAgent);

/** Where the item that last had focus was, since completing or deleting it can remove its element. */
let lastFocusedItem: { entityId: string | undefined; frame: Frame } | null = null;

function listVisibleElements(selector: string): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(selector)].filter(
    (element) => element.offsetParent !== null && element.closest("[aria-hidden=true]") === null,
  );
}

export function isTextInput(element: Element | null): boolean {
  return element?.closest(TEXT_INPUT_SELECTOR) instanceof Element;
}

export function isModalOpen(): boolean {
  return document.querySelector(MODAL_SELECTOR) !== null;
}

export function listMainItems(): HTMLElement[] {
  return listVisibleElements(`[role=main] ${ITEM_SELECTOR}`);
}

export function getFocusedItem(): HTMLElement | null {
  return document.activeElement?.closest(ITEM_SELECTOR) ?? null;
}

export function getItemEntity({ dataset: { entityType, entityId } }: HTMLElement): EntityReference | null {
  return entityId === undefined ? null : { entityType: entityType as EntityType, entityId };
}

export function findItem(entity: EntityReference | null): HTMLElement | undefined {
  return listVisibleElements(ITEM_SELECTOR).find(
    (item) => entity && item.dataset.entityId === entity.entityId,
  );
}

export function rememberItemFrame(item: HTMLElement): void {
  lastFocusedItem = { entityId: item.dataset.entityId, frame: item.getBoundingClientRect() };
}

/** Returns the item of the main area that an arrow key reaches from `selection`, or the first without one. */
export function findNextItem(
  selection: EntityReference | null,
  direction: Direction,
): HTMLElement | undefined {
  const items = listMainItems();
  const getFrame = (item: HTMLElement): Frame => item.getBoundingClientRect();
  const currentItem = getFocusedItem() ?? findItem(selection);
  if (currentItem && items.includes(currentItem))
    return findNeighbor(items, getFrame, getFrame(currentItem), direction);

  // Below the top edge of a removed item lies the one that took its place.
  const removedFrame = lastFocusedItem?.entityId === selection?.entityId ? lastFocusedItem?.frame : undefined;
  const { left = 0, right = 0, top = 0 } = (selection && removedFrame) ?? {};
  const origin = { left, right, top, bottom: top };
  return findNeighbor(items, getFrame, origin, selection ? direction : "down") ?? items[0];
}

/** Focuses the first text input of the side pane, or else its first control. */
export function focusDetails(): void {
  const controls = listVisibleElements(`[role=complementary] :is(${TEXT_INPUT_SELECTOR}, [tabindex="0"])`);
  (controls.find(isTextInput) ?? controls[0])?.focus();
}

/** Moves focus by `step` among the items of the topmost menu or dialog of choices, and returns whether it has any. */
export function moveMenuFocus(step: 1 | -1): boolean {
  const modal = [...document.querySelectorAll(MODAL_SELECTOR)].at(-1);
  const items = listVisibleElements(CHOICE_SELECTOR).filter((item) => modal?.contains(item));
  const index = items.findIndex((item) => item === document.activeElement);
  items.at((index === -1 && step === -1 ? -1 : index + step) % items.length)?.focus();
  return items.length > 0;
}
