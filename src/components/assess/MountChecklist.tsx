import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useLayout } from '../../hooks/useLayout';
import { useMountAngle } from '../../hooks/useMountAngle';
import { useAppServices } from '../../hooks/useServices';
import { Badge, Card, Icon, Row, RowGroup, type IconName } from '../common';
import { useStorageRange } from './useStorageRange';

interface ItemProps {
  icon: IconName;
  label: string;
}

const checkMark = <Icon name="circle-check" size={22} color="accent" />;

/** An item that a sensor checks. `problem` is null when it is in order. */
function SensorItem({
  problem,
  ...item
}: ItemProps & { problem: string | null }): ReactElement {
  const { t } = useTranslation('assess');
  return (
    <Row
      {...item}
      accessibilityLabel={
        problem === null
          ? t('checklist.done', { item: item.label })
          : `${item.label}: ${problem}`
      }
      accessory={
        problem === null ? checkMark : <Badge tone="warning" label={problem} />
      }
    />
  );
}

/** An item that the driver confirms. */
function ManualItem({
  isConfirmed,
  onChange,
  ...item
}: ItemProps & {
  isConfirmed: boolean;
  onChange(isConfirmed: boolean): void;
}): ReactElement {
  const { t } = useTranslation('assess');
  return (
    <Row
      {...item}
      role="checkbox"
      isChecked={isConfirmed}
      accessory={
        isConfirmed ? (
          checkMark
        ) : (
          <Badge tone="info" label={t('checklist.confirm')} />
        )
      }
      onPress={() => onChange(!isConfirmed)}
    />
  );
}

function HorizonItem(): ReactElement {
  const { t } = useTranslation('assess');
  const angle = useMountAngle();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const item: ItemProps = {
    icon: 'ruler-horizontal',
    label: t('checklist.horizon'),
  };
  if (!angle) {
    return (
      <ManualItem
        {...item}
        isConfirmed={isConfirmed}
        onChange={setIsConfirmed}
      />
    );
  }
  const problemByStatus = {
    level: null,
    tilted: t('checklist.tilted', { degrees: Math.abs(angle.rollDeg) }),
    notUpright: t('checklist.aim'),
  };
  return <SensorItem {...item} problem={problemByStatus[angle.status]} />;
}

/** Advice only: no item prevents a start. */
export function MountChecklist(): ReactElement {
  const { t } = useTranslation('assess');
  const { isLandscape } = useLayout();
  const range = useStorageRange();
  const [isLensClean, setIsLensClean] = useState(false);
  const isPluggedIn = useStore(
    useAppServices().platform.power.battery,
    battery => battery.isPluggedIn,
  );
  const items = (
    <>
      <HorizonItem />
      <ManualItem
        icon="camera"
        label={t('checklist.lens')}
        isConfirmed={isLensClean}
        onChange={setIsLensClean}
      />
      <SensorItem
        icon="plug"
        label={t('checklist.charger')}
        problem={isPluggedIn ? null : t('checklist.plugIn')}
      />
    </>
  );
  // Landscape has no height for the title line; there the preview shows the range.
  if (isLandscape) {
    return <Card style={styles.untitled}>{items}</Card>;
  }
  return (
    <RowGroup
      title={t('checklist.title')}
      note={
        range ? t('checklist.range', { distance: range.distance }) : undefined
      }
    >
      {items}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  untitled: { padding: 6, gap: 5 },
});
