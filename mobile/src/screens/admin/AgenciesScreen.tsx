import type { Agency } from '@turnout/contract';
import { countBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AgencySheet } from '../../components/admin/AgencySheet';
import {
  Avatar,
  Button,
  EmptyState,
  Header,
  LinkRow,
  LoadingState,
  Screen,
  Section,
  type Action,
} from '../../components/common';
import { useAgencyList } from '../../hooks/useAgencyList';
import { useMembers, useOrgLoaded } from '../../hooks/useOrg';

export function AgenciesScreen() {
  const { t } = useTranslation();
  const agencies = useAgencyList();
  const members = Object.values(useMembers()).filter(
    member => member.status === 'active',
  );
  const headcounts = countBy(members, member => member.agencyId ?? '');
  const [editing, setEditing] = useState<{ agency?: Agency } | null>(null);
  const isLoaded = useOrgLoaded();
  const addAction: Action = {
    icon: 'add',
    label: t('admin.agencies.add'),
    onPress: () => setEditing({}),
  };

  return (
    <Screen
      header={<Header title={t('admin.agencies.title')} />}
      inlineFooterOnDesk
      footer={agencies.length > 0 && <Button {...addAction} />}
    >
      {agencies.length === 0 && !isLoaded && <LoadingState />}
      {agencies.length === 0 && isLoaded && (
        <EmptyState
          icon="local-police"
          title={t('admin.agencies.none')}
          body={t('admin.agencies.purpose')}
          action={addAction}
        />
      )}
      {agencies.length > 0 && (
        <Section note={t('admin.agencies.purpose')}>
          {agencies.map(agency => (
            <LinkRow
              key={agency.id}
              left={<Avatar name={agency.name} color={agency.color} />}
              title={agency.name}
              subtitle={t('admin.agencies.people', {
                count: headcounts[agency.id] ?? 0,
              })}
              onPress={() => setEditing({ agency })}
            />
          ))}
        </Section>
      )}
      {editing && (
        <AgencySheet agency={editing.agency} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
