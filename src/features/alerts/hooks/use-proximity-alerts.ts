export function useProximityAlerts(): void {
  return undefined;
}
