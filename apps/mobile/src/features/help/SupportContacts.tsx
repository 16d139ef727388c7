import type { ReactElement } from 'react';
import { getAdapters } from '../../adapters';
import { useConfigQuery } from '../../api/queries';
import { formatPhoneNumber } from '../../lib/phone';
import { colors } from '../../theme';
import { ErrorBanner, ListGroup, ListRow, showToast, SkeletonList } from '../../ui';

/** Opens `url`, or copies `contact` on a phone with no app for it. */
async function openContact(url: string, contact: string): Promise<void> {
  const { system } = getAdapters();
  try {
    await system.openUrl(url);
  } catch {
    await system.copyText(contact);
    showToast(`Copied ${contact}`, 'info');
  }
}

/** The contacts that the operator configured, and nothing when there are none. */
export function SupportContacts(): ReactElement | null {
  const { data: config, error, isLoading, refetch } = useConfigQuery();
  if (isLoading) return <SkeletonList rowCount={1} />;
  if (!config) return <ErrorBanner error={error} onRetry={() => refetch()} />;

  const { supportPhone, supportEmail } = config;
  if (!supportPhone && !supportEmail) return null;
  return (
    <ListGroup>
      {supportPhone ? (
        <ListRow
          icon="call"
          iconColor={colors.success}
          title="Call support"
          subtitle={formatPhoneNumber(supportPhone)}
          onPress={() => openContact(`tel:${supportPhone.replace(/\s/g, '')}`, supportPhone)}
        />
      ) : null}
      {supportEmail ? (
        <ListRow
          icon="mail"
          iconColor={colors.info}
          title="E-mail support"
          subtitle={supportEmail}
          onPress={() => openContact(`mailto:${supportEmail}`, supportEmail)}
        />
      ) : null}
    </ListGroup>
  );
}
