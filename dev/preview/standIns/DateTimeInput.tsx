export function DateTimeInput(): null {
  return null;
}
