import { useState, type ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import { useServices, useSettings } from '../../context';
import { createSessionState, restoreSessionState, type SessionState } from '../../counting/session';
import type { StackScreenProps } from '../../types';
import { SessionFlow } from './SessionFlow';
import { createSessionController } from './state/sessionController';
import { SessionContext } from './state/SessionContext';

export function CameraSessionScreen({ route }: StackScreenProps<'CameraSession'>): ReactElement {
  const { exercise, draft } = route.params;
  const { defaultCamera, defaultStrictness } = useSettings().settings;
  const { poseSource } = useServices();

  function createInitialState(): SessionState {
    if (draft) {
      return restoreSessionState(draft.session);
    }
    const cameras = poseSource.getAvailableCameras();
    const camera = cameras.length === 1 ? cameras[0] : defaultCamera;
    return createSessionState({
      id: createUuid(),
      exercise,
      strictness: defaultStrictness,
      camera,
    });
  }

  const [controller] = useState(() => createSessionController(createInitialState()));
  return (
    <SessionContext value={controller}>
      <SessionFlow />
    </SessionContext>
  );
}
