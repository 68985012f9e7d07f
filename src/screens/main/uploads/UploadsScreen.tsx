import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../../components/common';
import { MarkReviewBanner } from '../../../components/handsFree/MarkReviewBanner';
import { NetworkMap } from '../../../components/results/network/NetworkMap';
import { InspectionList } from '../../../components/uploads/InspectionList';
import { spacing } from '../../../theme';

export function UploadsScreen(): ReactElement {
  const { t } = useTranslation(['common', 'results']);
  const [mode, setMode] = useState<'list' | 'map'>('list');
  return (
    <>
      <SegmentedControl<typeof mode>
        label={t('results:network.viewMode')}
        options={[
          { value: 'list', label: t('list'), icon: 'list' },
          { value: 'map', label: t('map'), icon: 'map' },
        ]}
        value={mode}
        onChange={setMode}
        style={styles.control}
      />
      <MarkReviewBanner style={styles.control} />
      {mode === 'list' ? <InspectionList /> : <NetworkMap />}
    </>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
