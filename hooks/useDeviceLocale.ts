import { useMemo } from 'react';
import { useServices } from './useServices';

export function useDeviceLocale(): { region: string | null; timeZone: string } {
  const { system } = useServices();
  return useMemo(() => ({ region: system.getRegion(), timeZone: system.getTimeZone() }), [system]);
}
