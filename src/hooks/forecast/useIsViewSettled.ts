import { useEffect, useState } from 'react';

const VIEW_DEBOUNCE_MS = 800;

/** True for the first `viewKey`, and for a later one once it has lasted `VIEW_DEBOUNCE_MS`. */
export function useIsViewSettled(viewKey: string): boolean {
  const [view, setView] = useState({ key: viewKey, isSettled: true });
  if (view.key !== viewKey) setView({ key: viewKey, isSettled: false });

  useEffect(() => {
    if (view.isSettled) return undefined;
    const timeoutId = setTimeout(() => setView({ ...view, isSettled: true }), VIEW_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [view]);

  return view.key === viewKey && view.isSettled;
}
