/* A cell's reading-order applies only when its parent has a reading flow. */
div:has(> [style*="reading-order"]) {
  reading-flow: source-order;
}
