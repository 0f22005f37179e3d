import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useApp } from '../AppContext';
import { useConfirm } from '../components/Sheet';
import { useRunAction } from '../components/Toast';
import { useConfirmMediaAccess } from './useConfirmMediaAccess';

/** The user can change the permission in the system settings, so it is read on every return to the app. */
function usePhotoStatus() {
  const { photoPermission } = useApp().services;
  const runAction = useRunAction();
  const [photoStatus, setPhotoStatus] = useState('undetermined');
  useFocusEffect(
    useCallback(() => {
      const refreshStatus = () =>
        runAction(async () =>
          setPhotoStatus(await photoPermission.getStatus()),
        );
      refreshStatus();
      const subscription = AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          refreshStatus();
        }
      });
      return () => subscription.remove();
    }, [photoPermission, runAction]),
  );
  return [photoStatus, setPhotoStatus];
}

/** Returns `photoStatus` and `pickSource(sourceType)`, which resolves to a source, or to null if none was picked. */
export function useSourcePicker() {
  const { services, strings } = useApp();
  const { sourcePicker, photoPermission } = services;
  const confirm = useConfirm();
  const confirmMediaAccess = useConfirmMediaAccess();
  const runAction = useRunAction();
  const [photoStatus, setPhotoStatus] = usePhotoStatus();
  const isPickingRef = useRef(false);

  async function pickPhotos() {
    let status = await photoPermission.getStatus();
    if (status === 'undetermined') {
      if (
        photoPermission.isRequiredForMediaFiles &&
        !(await confirmMediaAccess())
      ) {
        return null;
      }
      status = await photoPermission.requestAccess();
    }
    setPhotoStatus(status);
    if (status !== 'refused') {
      return sourcePicker.pickPhotos();
    }
    if (await confirm(strings.photoAccess.refusedPrompt)) {
      await photoPermission.openSettings();
    }
    return null;
  }

  async function pickSource(sourceType) {
    if (isPickingRef.current) {
      return null;
    }
    const pickers = {
      directory: () => sourcePicker.pickDirectory(),
      files: () => sourcePicker.pickFiles(),
      photos: pickPhotos,
    };
    let source = null;
    isPickingRef.current = true;
    await runAction(async () => {
      source = await pickers[sourceType]();
    });
    isPickingRef.current = false;
    return source;
  }

  return { photoStatus, pickSource };
}
