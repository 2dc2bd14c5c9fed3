import { useDependencies } from '@/contexts/DependenciesContext';
import { useShowToast } from '@/contexts/toastStore';

export function useOpenUrl(): (url: string) => void {
  const { openUrl } = useDependencies();
  const showToast = useShowToast();
  return (url) => {
    openUrl(url).catch(() => showToast({ tone: 'error', message: `Couldn’t open ${url}` }));
  };
}
