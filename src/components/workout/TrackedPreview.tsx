import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { REFUSAL_ADVICE } from '@/domain/coaching/refusalAdvice';
import type { PoseEstimate } from '@/domain/pose';
import { toDepthFraction } from '@/domain/workout/depth';
import { EMPTY_SKELETON, projectSkeleton } from '@/domain/workout/skeleton';
import { useAppStore, useServices } from '@/state/appContext';
import { useIsForeground } from '@/state/workout/useIsForeground';
import type { WorkoutStore } from '@/state/workout/workoutStore';

import { DepthGauge } from './DepthGauge';
import { SkeletonCanvas } from './SkeletonCanvas';

/** The camera with its skeleton and depth gauge. Frames reach both through shared values, not renders. */
export function TrackedPreview({ store }: { store: WorkoutStore }) {
  const { camera } = useServices();
  const facing = useAppStore('settings', (state) => state.settings.cameraFacing);
  const isForeground = useIsForeground();
  const isCounting = useStore(store, (state) => state.view.phase === 'active');
  const handleCameraFailure = useStore(store, (state) => state.handleCameraFailure);
  const [previewSize, setPreviewSize] = useState({ width: 0, height: 0 });
  const skeleton = useSharedValue(EMPTY_SKELETON);
  const depthFraction = useSharedValue(0);

  // The last pose does not describe the picture after a pause or a change of camera.
  useEffect(() => skeleton.set(EMPTY_SKELETON), [skeleton, isForeground, facing]);

  const handlePose = useCallback(
    ({ frame, overlayFrame }: PoseEstimate) => {
      const elbowAngle = store.getState().processFrame(frame);
      const { side, correction } = store.getState().view;
      const faultyJoint = correction && REFUSAL_ADVICE[correction].faultyJoint;
      const isMirrored = facing === 'front';
      skeleton.set(projectSkeleton(overlayFrame, { previewSize, isMirrored, side, faultyJoint }));
      depthFraction.set(elbowAngle === null ? 0 : toDepthFraction(elbowAngle));
    },
    [store, facing, previewSize, skeleton, depthFraction],
  );

  return (
    <View
      testID="camera-preview"
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setPreviewSize(event.nativeEvent.layout)}
    >
      <camera.Preview
        facing={facing}
        isActive={isForeground}
        onPose={handlePose}
        onFailure={handleCameraFailure}
      />
      <SkeletonCanvas skeleton={skeleton} />
      {isCounting && <DepthGauge depthFraction={depthFraction} />}
    </View>
  );
}
