export * from "./store";
export function useBalance(): number {
  return 0;
}
