import {useEffect, useState} from 'react';
import {useIsAppActive} from '../../helpers/useIsAppActive';
import type {CameraPermission} from '../../services/camera';
import {useServices} from '../../services/services';

/** Asks once, and reads the answer again on returning from the Settings app. */
export function useCameraPermission(): CameraPermission {
  const {camera} = useServices();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] =
    useState<CameraPermission>('undetermined');

  useEffect(() => {
    void camera
      .getPermission()
      .then(current =>
        current === 'undetermined' ? camera.requestPermission() : current,
      )
      .then(answer =>
        setPermission(answer === 'granted' ? 'granted' : 'denied'),
      );
  }, [camera]);

  useEffect(() => {
    if (isAppActive && permission === 'denied') {
      void camera.getPermission().then(current => {
        if (current === 'granted') {
          setPermission('granted');
        }
      });
    }
  }, [camera, isAppActive, permission]);

  return permission;
}
