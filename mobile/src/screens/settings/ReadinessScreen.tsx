import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Header,
  Pill,
  Row,
  Screen,
  Section,
  showError,
} from '../../components/common';
import { useClient } from '../../hooks/useClient';
import { useReadiness, type ReadinessItem } from '../../hooks/useReadiness';

export function ReadinessScreen() {
  const { t } = useTranslation();
  const { ringer } = useClient();
  const items = useReadiness();
  const count = items.filter(item => !item.ready).length;

  return (
    <Screen
      header={<Header title={t('settings.readiness.title')} />}
      inlineFooterOnDesk
      footer={
        <Button
          icon="campaign"
          label={t('settings.readiness.test')}
          onPress={() => ringer.test(true)}
        />
      }
    >
      {count === 0 ? (
        <Banner
          tone="success"
          icon="verified-user"
          title={t('settings.readiness.allReady')}
          body={t('settings.readiness.allReadyBody')}
        />
      ) : (
        <Banner
          tone="warning"
          title={t('settings.readiness.problems', { count })}
          body={t('settings.readiness.problemsBody')}
        />
      )}
      <Section note={t('settings.readiness.testNote')}>
        {items.map(item => (
          <CheckRow key={item.title} {...item} />
        ))}
      </Section>
    </Screen>
  );
}

function CheckRow({ icon, title, detail, ready, fix }: ReadinessItem) {
  const { t } = useTranslation();
  const fixing = useMutation({
    mutationFn: async () => fix?.run(),
    onError: showError,
  });
  return (
    <Row
      icon={icon}
      tone={ready ? 'success' : 'warning'}
      title={title}
      subtitle={detail}
      right={
        fix ? (
          <Button
            compact
            label={fix.label}
            aria-label={t('settings.readiness.actionOn', {
              action: fix.label,
              check: title,
            })}
            onPress={fixing.mutate}
            style={styles.fixButton}
          />
        ) : (
          ready && <Pill tone="success" label={t('settings.readiness.ready')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  fixButton: { minWidth: 64 },
});
