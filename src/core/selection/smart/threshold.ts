/** The `selectionThreshold` of a new Smart selection. The range is 0 to 100, and higher selects more. */
export const DEFAULT_SELECTION_THRESHOLD = 50;
