/** On phones an active gesture already cancels the press beneath it. */
export function cancelDragClick(): void {}
