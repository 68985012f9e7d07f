import { computeLinesBounds, type Inspection } from '@kerbline/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { useSegmentLines } from '../../hooks/useResults';
import {
  decodeOverview,
  getOverview,
} from '../../services/results/gradedLines';
import {
  selectTappedImage,
  type ImageSelection,
} from '../../services/results/imageSelection';
import { spacing } from '../../theme';
import { LEGEND_HEIGHT } from './GradeLegend';
import { InspectionMap } from './InspectionMap';
import { MapPanel } from './MapPanel';
import { InspectionSummary } from './summary/InspectionSummary';
import { DamageViewer } from './viewer/DamageViewer';
import { useViewedImage } from './viewer/useViewedImage';

/** A covered screen can measure 0, and the sheet rejects a height that is not positive. */
const MIN_HEIGHT = 200;
const SIDE_PANEL_WIDTH = 380;
/** Shows the grade, the figures and the worst segment. */
const SUMMARY_HEIGHT = 290;
/** Shows the image, the first damage and the main action. */
const VIEWER_HEIGHT = 470;
/** On a small phone, the summary leaves the rest of the height to the map. */
const MAX_SUMMARY_FRACTION = 0.55;

/** The map with a panel that holds the summary or, once an image is selected, the damage viewer. */
export function InspectionView({
  inspection,
}: {
  inspection: Inspection;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const { isLandscape } = useLayout();
  const [height, setHeight] = useState(window.height);
  const [selection, setSelection] = useState<ImageSelection | null>(null);
  const segments = useSegmentLines(inspection);
  const image = useViewedImage(segments.value, selection);
  const overviewLines = useMemo(
    () => decodeOverview(inspection.id, getOverview(inspection)),
    [inspection],
  );
  const bounds = useMemo(
    () => computeLinesBounds(overviewLines),
    [overviewLines],
  );

  const maxPanelHeight = isLandscape ? height : height - LEGEND_HEIGHT;
  // Only the text in a panel grows with the font scale.
  const textGrowth = Math.sqrt(window.fontScale);
  const portraitPanelHeight = image
    ? Math.min(VIEWER_HEIGHT * textGrowth + insets.bottom, maxPanelHeight)
    : Math.min(
        SUMMARY_HEIGHT * textGrowth + insets.bottom,
        height * MAX_SUMMARY_FRACTION,
      );
  const panelHeight = isLandscape ? height : portraitPanelHeight;
  const closeViewer = (): void => setSelection(null);

  return (
    <View
      style={styles.view}
      onLayout={event =>
        setHeight(Math.max(MIN_HEIGHT, event.nativeEvent.layout.height))
      }
    >
      {bounds && (
        <InspectionMap
          inspection={inspection}
          bounds={bounds}
          overviewLines={overviewLines}
          segmentLines={segments.value}
          focus={image && { position: image.position, band: image.line.band }}
          bottomInset={isLandscape ? insets.bottom : panelHeight}
          onPress={(position, viewport) =>
            setSelection(
              selectTappedImage(segments.value ?? [], position, viewport),
            )
          }
        />
      )}
      <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
        {image ? (
          <MapPanel
            key="viewer"
            snapPoints={[panelHeight]}
            onClose={closeViewer}
          >
            <DamageViewer
              image={image}
              onSelect={setSelection}
              onClose={closeViewer}
            />
          </MapPanel>
        ) : (
          <MapPanel
            key="summary"
            snapPoints={
              panelHeight < maxPanelHeight
                ? [panelHeight, maxPanelHeight]
                : [panelHeight]
            }
          >
            <InspectionSummary
              inspection={inspection}
              segments={segments}
              onSelect={setSelection}
            />
          </MapPanel>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, flexDirection: 'row' },
  sidePanel: { width: SIDE_PANEL_WIDTH, marginLeft: spacing.sm },
  bottomPanel: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
