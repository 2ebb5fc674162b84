import { memo, type ReactElement, useEffect, useRef } from "react";
import type { Group } from "three";
import { computeSkeleton } from "@/lib/hand/skeleton";
import { listBoneTransforms, listJointSpheres } from "@/lib/hand/skinning";
import { computeViewMatrix, FIELD_OF_VIEW_DEG, getFocalLength } from "@/lib/neck/view";
import { recordAnimationFrame } from "@/services/animationActivity";
import type { HandMode, SceneProps } from "../types";
import { Canvas, useFrame, useThree } from "./fiber";
import { HandMesh } from "./HandMesh";
import { CapoMesh, NeckMeshes } from "./NeckMeshes";
import { StringMesh } from "./StringMesh";
import { setUniforms } from "./uniforms";
import { useCheckedRender } from "./useCheckedRender";
import { useRedrawOnSurfaceChange } from "./useRedrawOnSurfaceChange";
import { useSceneMotion } from "./useSceneMotion";
import { useStringStates } from "./useStringStates";

/** The planes are as close together as the zoom allows: Android's depth buffer has 16 bits. */
const CAMERA = { fov: FIELD_OF_VIEW_DEG, near: 60, far: 3000, position: [0, 0, 0] } as const;
const HAND_OPACITIES: Record<HandMode, number> = { solid: 1, seeThrough: 0.3, hidden: 0 };

function SceneContent(props: SceneProps): ReactElement {
  const { grip, handMode, leftHanded, frameEmitter } = props;
  const stringCount = grip.frets.length;
  const rootRef = useRef<Group>(null);
  const invalidate = useThree((state) => state.invalidate);
  const getMotion = useSceneMotion(props);
  const getStringStates = useStringStates(props);

  // Most props reach the scene through uniforms, so fiber cannot tell that a frame is due.
  useEffect(() => invalidate());
  useRedrawOnSurfaceChange();
  useCheckedRender();

  useFrame(({ size, viewport }) => {
    const root = rootRef.current;
    if (!root || size.width === 0) return;
    recordAnimationFrame();
    const nowMs = performance.now();
    const { pose, poseProgress, focusX, view, isMoving } = getMotion(nowMs);
    const { stringStates, isVibrating } = getStringStates(nowMs);
    const skeleton = computeSkeleton(pose);
    const viewMatrix = computeViewMatrix(view, focusX, size, leftHanded);

    root.matrix.copy(viewMatrix);
    root.updateMatrixWorld(true);
    setUniforms(root, {
      neckToView: new Float32Array(viewMatrix.elements),
      lightMirror: [leftHanded ? -1 : 1, 1, 1],
      boneTransforms: new Float32Array(listBoneTransforms(skeleton)),
      jointSpheres: new Float32Array(listJointSpheres(skeleton)),
      stringStates,
      handOpacity: HAND_OPACITIES[handMode],
      pixelSize: 1 / (getFocalLength(size) * viewport.dpr),
    });
    frameEmitter.emitEvent({ viewMatrix, stage: size, poseProgress });
    if (isMoving || isVibrating) invalidate();
  });

  return (
    <group ref={rootRef} matrixAutoUpdate={false}>
      <group key={stringCount}>
        <NeckMeshes stringCount={stringCount} />
        <StringMesh stringCount={stringCount} />
        {grip.capo > 0 && <CapoMesh key={grip.capo} stringCount={stringCount} capo={grip.capo} />}
      </group>
      <HandMesh mode={handMode} />
    </group>
  );
}

export const Scene = memo(function Scene(props: SceneProps): ReactElement {
  return (
    <Canvas frameloop="demand" camera={CAMERA} style={{ pointerEvents: "none" }}>
      <SceneContent {...props} />
    </Canvas>
  );
});
