/** Key shortcuts exist only in the browser. */
export function useKeys(_onKey: (key: string) => void) {}
