import { useEffect } from 'react';
import { create } from 'zustand';

const usePaywallPresence = create(() => ({ isOpen: false }));

export function getIsPaywallOpen(): boolean {
  return usePaywallPresence.getState().isOpen;
}

export function useTrackPaywallPresence(): void {
  useEffect(() => {
    usePaywallPresence.setState({ isOpen: true });
    return () => usePaywallPresence.setState({ isOpen: false });
  }, []);
}
