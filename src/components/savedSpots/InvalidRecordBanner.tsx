import { useSavedSpots } from '@/hooks/savedSpots/useSavedSpots';

import { Banner } from '../ui/Banner';

export function InvalidRecordBanner() {
  const { invalidRecordCount } = useSavedSpots();
  if (invalidRecordCount === 0) return null;
  return (
    <Banner
      icon="database-alert-outline"
      message={`${invalidRecordCount} saved ${invalidRecordCount === 1 ? 'spot' : 'spots'} can’t be read`}
      detail="The data stays on your phone, unchanged."
    />
  );
}
