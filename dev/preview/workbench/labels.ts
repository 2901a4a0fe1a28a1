// Display labels for the API's enum values.

/** `route_change` becomes "Route change". */
export function formatLabel(value: string): string {
  return value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' ');
}

export function createOptions<Value extends string>(
  values: readonly Value[]
): { value: Value; label: string }[] {
  return values.map(value => ({ value, label: formatLabel(value) }));
}
