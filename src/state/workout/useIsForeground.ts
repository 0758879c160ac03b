import { useEffect, useState } from 'react';

import { useServices } from '../appContext';

export function useIsForeground(): boolean {
  const { systemEvents } = useServices();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => systemEvents.onForeground(() => setIsForeground(true)), [systemEvents]);
  useEffect(() => systemEvents.onBackground(() => setIsForeground(false)), [systemEvents]);
  return isForeground;
}
