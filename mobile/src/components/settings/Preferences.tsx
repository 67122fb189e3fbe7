import { useTranslation } from 'react-i18next';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { formatPoint } from '../../utils/coordinates';
import { Section, SelectRow, SwitchRow } from '../common';
import { ThemeTiles } from './ThemeTiles';

const coordinateFormats = ['decimal', 'minutes', 'usng'] as const;
const distanceUnits = ['imperial', 'metric'] as const;
const examplePoint = { lat: 41.8781, lng: -87.6298 };

/** The settings that belong to this device alone. */
export function Preferences() {
  const { t } = useTranslation();
  const { setState } = useClient().stores.settings;
  const settings = useStoreOf('settings', state => state);
  const constrained = useStoreOf(
    'connection',
    state => state.network.constrained,
  );

  return (
    <>
      <Section title={t('settings.sections.data')}>
        <SwitchRow
          icon="satellite-alt"
          title={t('settings.lowBandwidth.title')}
          subtitle={t(
            constrained
              ? 'settings.lowBandwidth.automatic'
              : 'settings.lowBandwidth.subtitle',
          )}
          value={settings.lowBandwidth || constrained}
          disabled={constrained}
          onChange={lowBandwidth => setState({ lowBandwidth })}
        />
        <SwitchRow
          icon="perm-media"
          title={t('settings.metered.title')}
          subtitle={t('settings.metered.subtitle')}
          value={settings.mediaOnMetered}
          onChange={mediaOnMetered => setState({ mediaOnMetered })}
        />
      </Section>
      <ThemeTiles />
      <Section title={t('settings.sections.formats')}>
        <SelectRow
          icon="explore"
          title={t('settings.coordinates.title')}
          value={settings.coordinateFormat}
          options={coordinateFormats.map(value => ({
            value,
            title: t(`settings.coordinates.${value}`),
            subtitle: formatPoint(examplePoint, value),
          }))}
          onChange={coordinateFormat => setState({ coordinateFormat })}
        />
        <SelectRow
          icon="straighten"
          title={t('settings.distance.title')}
          value={settings.distanceUnit}
          options={distanceUnits.map(value => ({
            value,
            title: t(`settings.distance.${value}`),
          }))}
          onChange={distanceUnit => setState({ distanceUnit })}
        />
      </Section>
    </>
  );
}
