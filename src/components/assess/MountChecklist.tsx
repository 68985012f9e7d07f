import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useMountAngle } from '../../hooks/useMountAngle';
import { useAppServices } from '../../hooks/useServices';
import { Badge, Icon, Row, RowGroup, type IconName } from '../common';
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
      accessory={
        problem === null ? (
          <View
            accessible
            role="img"
            aria-label={t('checklist.done', { item: item.label })}
          >
            {checkMark}
          </View>
        ) : (
          <Badge tone="warning" label={problem} />
        )
      }
    />
  );
}

/** An item that the driver confirms. */
function ManualItem(item: ItemProps): ReactElement {
  const { t } = useTranslation('assess');
  const [isConfirmed, setIsConfirmed] = useState(false);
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
      onPress={() => setIsConfirmed(!isConfirmed)}
    />
  );
}

function HorizonItem(): ReactElement {
  const { t } = useTranslation('assess');
  const angle = useMountAngle();
  const item: ItemProps = {
    icon: 'ruler-horizontal',
    label: t('checklist.horizon'),
  };
  if (!angle) {
    return <ManualItem {...item} />;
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
  const range = useStorageRange();
  const isPluggedIn = useStore(
    useAppServices().platform.power.battery,
    battery => battery.isPluggedIn,
  );
  return (
    <RowGroup
      title={t('checklist.title')}
      note={
        range ? t('checklist.range', { distance: range.distance }) : undefined
      }
    >
      <HorizonItem />
      <ManualItem icon="camera" label={t('checklist.lens')} />
      <SensorItem
        icon="plug"
        label={t('checklist.charger')}
        problem={isPluggedIn ? null : t('checklist.plugIn')}
      />
    </RowGroup>
  );
}
