/** Android keeps the caret in position by itself when a controlled input is reformatted. */
export function preserveCaret() {}
