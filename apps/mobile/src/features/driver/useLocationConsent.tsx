import { useState, type ReactElement } from 'react';
import { getAdapters } from '../../adapters';
import { colors } from '../../theme';
import { Banner, ConfirmDialog, ListGroup, ListRow, usePermission } from '../../ui';
import { syncLocationReporting } from './locationReporting';

interface LocationConsent {
  /** Runs the action at once if location is allowed, and otherwise after the explanation and the prompt. */
  requestConsent: () => void;
  consentDialog: ReactElement;
}

export function useLocationConsent(action: () => void): LocationConsent {
  const { location, system } = getAdapters();
  const { permission, requestPermission } = usePermission(location);
  const [isOpen, setIsOpen] = useState(false);
  const isBlocked = permission === 'blocked';

  const runAction = (): void => {
    setIsOpen(false);
    void syncLocationReporting();
    action();
  };
  const requestConsent = async (): Promise<void> =>
    (await location.getPermission()) === 'granted' ? runAction() : setIsOpen(true);
  const showPrompt = async (): Promise<void> => {
    if ((await requestPermission()) === 'granted') runAction();
  };

  const consentDialog = (
    <ConfirmDialog
      visible={isOpen}
      title="Share your location"
      message="Soako uses your location while you’re online, even with the screen off."
      confirmLabel={isBlocked ? 'Open Settings' : 'Continue'}
      onConfirm={isBlocked ? system.openSettings : showPrompt}
      onCancel={() => setIsOpen(false)}
    >
      {(isBlocked || permission === 'denied') && (
        <Banner tone="warning" message="Location access is off. You need it to take jobs." />
      )}
      <ListGroup>
        <ListRow icon="briefcase" title="Get jobs near you" subtitle="Shared once a minute" />
        <ListRow
          icon="navigate"
          iconColor={colors.info}
          title="Let your customer follow you"
          subtitle="Every 10 seconds, during their job only"
        />
        <ListRow
          icon="power"
          iconColor={colors.success}
          title="Stop at any time"
          subtitle="Go offline or sign out"
        />
      </ListGroup>
    </ConfirmDialog>
  );
  return { requestConsent: () => void requestConsent(), consentDialog };
}
