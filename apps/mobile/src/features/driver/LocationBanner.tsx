import type { ReactElement } from 'react';
import { useDriverQuery } from '../../api/queries';
import { Banner } from '../../ui';
import { useLocationReporting } from './locationReporting';
import { useAvailability } from './useAvailability';
import { useLocationConsent } from './useLocationConsent';

/** Warns a driver whose position is needed but not shared. */
export function LocationBanner({ hasLiveJob }: { hasLiveJob: boolean }): ReactElement {
  const isOffDuty = useDriverQuery().data?.online === false;
  const hasFailed = useLocationReporting((state) => state.hasFailed);
  const availability = useAvailability();
  const { requestConsent, consentDialog } = useLocationConsent(() => {
    if (isOffDuty) availability.mutate(true);
  });

  const consequence = hasLiveJob ? 'your customer can’t follow you' : 'customers can’t find you';
  return (
    <>
      {(hasFailed || (isOffDuty && hasLiveJob)) && (
        <Banner
          tone="warning"
          icon="location"
          message={`${isOffDuty ? 'You’re offline' : 'Your location is off'}, so ${consequence}.`}
          action={{ label: isOffDuty ? 'Go online' : 'Turn on', onPress: requestConsent }}
        />
      )}
      {consentDialog}
    </>
  );
}
