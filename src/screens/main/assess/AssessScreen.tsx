import { MAX_INSPECTION_NAME_LENGTH } from '@kerbline/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { BlockerCard } from '../../../components/assess/BlockerCard';
import { InterruptedBanner } from '../../../components/assess/InterruptedBanner';
import { KeyboardAvoidingTab } from '../../../components/assess/KeyboardAvoidingTab';
import { MountChecklist } from '../../../components/assess/MountChecklist';
import { MountPreview } from '../../../components/assess/MountPreview';
import { StartControls } from '../../../components/assess/StartControls';
import { Banner, TextField } from '../../../components/common';
import { useInspections } from '../../../hooks/useInspections';
import { useLayout } from '../../../hooks/useLayout';
import { useLocationFix } from '../../../hooks/useLocationFix';
import { useRoadName } from '../../../hooks/useRoadName';
import { useAppServices, useUserServices } from '../../../hooks/useServices';
import { isStorageLow } from '../../../services/recording/readiness';
import { spacing } from '../../../theme';

export function AssessScreen(): ReactElement {
  const { t } = useTranslation('assess');
  const navigation = useNavigation();
  const { isLandscape, isNarrow } = useLayout();
  const { readiness } = useUserServices();
  const { blocker, freeBytes, locationPermission } = useStore(readiness.store);
  const { isForeground } = useStore(useAppServices().platform.lifecycle);
  const isVisible = useIsFocused() && isForeground;
  const fix = useLocationFix(isVisible && locationPermission === 'granted');
  const roadName = useRoadName(fix);
  const interrupted = useInspections().find(
    ({ status, imageCount }) => status === 'recording' && imageCount > 0,
  );
  const [name, setName] = useState('');
  const nameRef = useRef<TextInput>(null);
  const scrollRef = useRef<ScrollView>(null);

  useEffect(
    () => (isVisible ? readiness.startPolling() : undefined),
    [isVisible, readiness],
  );

  /** The keyboard shrinks the scroll view, whose last child is the name field. */
  function revealFocusedName(): void {
    if (nameRef.current?.isFocused()) {
      scrollRef.current?.scrollToEnd();
    }
  }

  const preview = blocker ? (
    <BlockerCard blocker={blocker} />
  ) : (
    <MountPreview
      isActive={isVisible}
      fix={fix}
      roadName={roadName}
      style={styles.preview}
    />
  );

  const nameField = !interrupted && !blocker && (
    <TextField
      ref={nameRef}
      isLabelHidden
      icon="pen"
      label={t('nameLabel')}
      placeholder={isNarrow ? t('shortNameLabel') : t('nameLabel')}
      maxLength={MAX_INSPECTION_NAME_LENGTH}
      returnKeyType="done"
      value={name}
      onChangeText={setName}
    />
  );

  return (
    <KeyboardAvoidingTab>
      <View style={styles.columns}>
        {isLandscape && (
          <ScrollView
            ref={scrollRef}
            style={styles.column}
            contentContainerStyle={styles.content}
          >
            {preview}
            {nameField}
          </ScrollView>
        )}
        <View style={styles.column}>
          <ScrollView
            ref={isLandscape ? undefined : scrollRef}
            keyboardShouldPersistTaps="handled"
            onLayout={revealFocusedName}
            contentContainerStyle={styles.content}
          >
            {interrupted && <InterruptedBanner inspection={interrupted} />}
            {!blocker && isStorageLow(freeBytes) && (
              <Banner
                tone="warning"
                icon="hard-drive"
                title={t('lowStorage')}
                action={{
                  label: t('freeUpSpace'),
                  onPress: () => navigation.navigate('Settings'),
                }}
              />
            )}
            {!isLandscape && preview}
            <MountChecklist />
            {!isLandscape && nameField}
          </ScrollView>
          <StartControls
            name={name.trim()}
            isBlocked={blocker !== null}
            interruptedId={interrupted?.id}
          />
        </View>
      </View>
    </KeyboardAvoidingTab>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  column: { flex: 1, gap: spacing.md },
  content: { flexGrow: 1, gap: spacing.md },
  preview: { flexGrow: 1, minHeight: 150 },
});
