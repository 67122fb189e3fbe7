import { useQuery } from '@tanstack/react-query';
import type { SignedInDevice } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import {
  Header,
  IconButton,
  QueryState,
  Row,
  Screen,
  Section,
  useConfirm,
} from '../../components/common';
import { useClient } from '../../hooks/useClient';
import { useNow } from '../../hooks/useNow';
import { formatAgo, formatDateTime } from '../../utils/time';

export function DevicesScreen() {
  const { t } = useTranslation();
  const { api } = useClient();
  const confirm = useConfirm();
  const now = useNow();
  const query = useQuery({
    queryKey: ['devices'],
    queryFn: () => api.listDevices(),
  });

  const signOut = ({ id, name }: SignedInDevice) =>
    confirm({
      icon: 'phonelink-erase',
      tone: 'danger',
      title: t('settings.devices.signOutTitle', { name }),
      body: t('settings.devices.signOutBody'),
      confirmLabel: t('settings.signOut.label'),
      action: () =>
        api.signOutDevice({ params: { id } }).then(() => query.refetch()),
    });

  const describe = ({ current, createdAt, lastSeenAt }: SignedInDevice) =>
    [
      current
        ? t('settings.devices.current')
        : t('settings.devices.lastSeen', { ago: formatAgo(lastSeenAt, now) }),
      t('settings.devices.since', { date: formatDateTime(createdAt) }),
    ].join('\n');

  return (
    <Screen header={<Header title={t('settings.devices.title')} />}>
      <QueryState query={query}>
        {({ devices }) => (
          <Section note={t('settings.devices.note')}>
            {devices.map(device => (
              <Row
                key={device.id}
                icon={device.current ? 'mobile-friendly' : 'devices'}
                tone={device.current ? 'success' : 'primary'}
                title={device.name}
                subtitle={describe(device)}
                right={
                  !device.current && (
                    <IconButton
                      icon="logout"
                      tone="danger"
                      label={t('settings.devices.signOutNamed', {
                        name: device.name,
                      })}
                      onPress={() => signOut(device)}
                    />
                  )
                }
              />
            ))}
          </Section>
        )}
      </QueryState>
    </Screen>
  );
}
