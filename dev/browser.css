/* Gesture Handler turns touch scrolling off inline on any view that has a gesture. */
[data-testid='reorder-list'] {
  touch-action: pan-y !important;
}

[data-testid='reorder-handle'],
[role='slider'] {
  touch-action: none;
}

/* As on a phone, a drag selects no text. */
#root {
  user-select: none;
}
