import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../hooks/useOrg';
import { nameOf } from '../../stores/views/names';
import { searchMatcher, sortByName } from '../../utils/search';
import { ChoiceRow, SearchBox, Section, Sheet } from '../common';

const mostShown = 20;

interface PersonSheetProps {
  userId: string | undefined;
  onChange(userId: string | undefined): void;
  onClose(): void;
}

/** Chooses anyone who is or ever was in the organization. */
export function PersonSheet({ userId, onChange, onClose }: PersonSheetProps) {
  const { t } = useTranslation();
  const members = useMembers();
  const [query, setQuery] = useState('');
  const everyone = useMemo(
    () => sortByName(Object.values(members), nameOf),
    [members],
  );
  const matches = searchMatcher(query);
  const found = everyone.filter(({ displayName, callsign }) =>
    matches(displayName, callsign),
  );
  const choosing = (id?: string) => ({
    selected: id === userId,
    onPress() {
      onChange(id);
      onClose();
    },
  });

  return (
    <Sheet visible title={t('records.person.title')} onClose={onClose}>
      <SearchBox
        label={t('comms.people.search')}
        value={query}
        onChangeText={setQuery}
      />
      <Section
        note={found.length > mostShown ? t('records.person.narrow') : undefined}
      >
        <ChoiceRow title={t('records.person.anyone')} {...choosing()} />
        {found.slice(0, mostShown).map(member => (
          <ChoiceRow
            key={member.userId}
            title={nameOf(member)}
            subtitle={member.callsign}
            {...choosing(member.userId)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
