function stopClick(event: MouseEvent): void {
  event.stopPropagation();
}

/** Call it as a drag ends: a browser follows a mouse drag with a click on the dragged button. */
export function cancelDragClick(): void {
  window.addEventListener("click", stopClick, { capture: true, once: true });
  setTimeout(() => window.removeEventListener("click", stopClick, true), 0);
}
