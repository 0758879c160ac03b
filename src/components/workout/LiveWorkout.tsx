import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useServices } from '@/state/appContext';
import type { WorkoutStore } from '@/state/workout/workoutStore';
import { fixedColors, gradients, spacing } from '@/theme/tokens';

import { KneeModeOffer } from './KneeModeOffer';
import { Scoreboard } from './Scoreboard';
import { StatusLine } from './StatusLine';
import { TrackedPreview } from './TrackedPreview';
import { WorkoutControls } from './WorkoutControls';

/** Camera setup and the workout itself. The tree is the same in both orientations. */
export function LiveWorkout({ store }: { store: WorkoutStore }) {
  const { display } = useServices();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const layout = isLandscape ? landscapeLayout : portraitLayout;
  useEffect(() => display.keepAwake(), [display]);
  useEffect(() => display.allowRotation(), [display]);

  const notices = (
    <>
      <StatusLine store={store} />
      <KneeModeOffer store={store} variant="inverse" />
    </>
  );

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.fill}>
        <View style={styles.fill}>
          <View style={layout.preview}>
            <TrackedPreview store={store} />
          </View>
          {!isLandscape && (
            <LinearGradient
              colors={gradients.cameraScrim}
              locations={[0.7, 1]}
              style={styles.scrim}
            />
          )}
          <View style={layout.overlay}>
            <Scoreboard store={store} />
            <View style={styles.footer}>
              {!isLandscape && notices}
              <WorkoutControls store={store} />
            </View>
          </View>
          {isLandscape && <View style={styles.landscapeNotices}>{notices}</View>}
        </View>
      </SafeAreaView>
    </View>
  );
}

const SCRIM_HEIGHT = 290;
const CONTROLS_HEIGHT = 76;
const SIDE_PANEL_WIDTH = 292;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.camera },
  fill: { flex: 1 },
  scrim: { position: 'absolute', width: '100%', height: SCRIM_HEIGHT },
  footer: { gap: spacing.xs },
  landscapeNotices: {
    gap: spacing.xs,
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: SIDE_PANEL_WIDTH + spacing.sm,
  },
});

const portraitLayout = StyleSheet.create({
  // On a short screen, the scoreboard overlaps the top of the preview.
  preview: { position: 'absolute', bottom: CONTROLS_HEIGHT, width: '100%', height: '64%' },
  overlay: { flex: 1, justifyContent: 'space-between', padding: spacing.sm },
});

const landscapeLayout = StyleSheet.create({
  preview: { position: 'absolute', top: 0, bottom: 0, left: 0, right: SIDE_PANEL_WIDTH },
  overlay: {
    flex: 1,
    alignSelf: 'flex-end',
    justifyContent: 'space-between',
    width: SIDE_PANEL_WIDTH,
    padding: spacing.sm,
  },
});
