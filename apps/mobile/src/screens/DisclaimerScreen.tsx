export function DisclaimerScreen(): null {
  return null;
}
