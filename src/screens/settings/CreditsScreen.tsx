import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationBar, Row, RowGroup, Screen } from '../../components/common';
import { DATA_CREDITS, DESIGN_CREDITS, SOFTWARE_CREDITS } from './credits';

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'credits' });
  return (
    <Screen header={<NavigationBar title={t('title')} />}>
      <RowGroup title={t('data')}>
        {DATA_CREDITS.map(({ name, notice, purpose }) => (
          <Row
            key={name}
            label={name}
            description={`${t(purpose)}\n${notice}`}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('design')}>
        {DESIGN_CREDITS.map(({ name, notice }) => (
          <Row key={name} label={name} description={notice} />
        ))}
      </RowGroup>
      <RowGroup title={t('software')}>
        {SOFTWARE_CREDITS.map(({ licence, names }) => (
          <Row key={licence} label={licence} description={names.join(', ')} />
        ))}
      </RowGroup>
    </Screen>
  );
}
