export function SampleTours(): null {
  return null;
}
