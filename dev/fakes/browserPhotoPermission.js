import { ChoiceSheet } from './sheets/ChoiceSheet';
import { PhotoSheet } from './sheets/PhotoSheet';
import { showSheet } from './sheets/Sheet';

const STATUS_CHOICES = [
  { value: 'granted', label: 'Allow full access' },
  { value: 'limited', label: 'Limit access' },
  { value: 'refused', label: 'Don’t allow' },
];

export function createBrowserPhotoPermission(conditionStore, sampleLibrary) {
  const getStatus = async () => conditionStore.getState().photoStatus;

  async function chooseStatus(title, message) {
    const photoStatus = await showSheet(ChoiceSheet, {
      title,
      message,
      choices: STATUS_CHOICES,
    });
    if (photoStatus) {
      conditionStore.setState({ photoStatus });
    }
  }

  // On a phone the status changes in Settings, and the app then becomes active
  // again. AppState reports that on `visibilitychange`.
  conditionStore.subscribe((conditions, previousConditions) => {
    if (conditions.photoStatus !== previousConditions.photoStatus) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

  return {
    get isRequiredForMediaFiles() {
      return conditionStore.getState().hasAndroidLocationRule;
    },
    getStatus,
    async requestAccess() {
      if ((await getStatus()) === 'undetermined') {
        await chooseStatus(
          'Photo access',
          '“FileTally” would like to access your photo library.',
        );
      }
      return getStatus();
    },
    openSettings: () => chooseStatus('Settings', 'Apps › FileTally › Photos'),
    async editLimitedSelection() {
      const answer = await showSheet(PhotoSheet, {
        title: 'Allowed photos',
        photoPaths: sampleLibrary.getPhotoPaths(),
        initialPaths: sampleLibrary.getLimitedPhotoPaths(),
      });
      if (answer) {
        conditionStore.setState({ allowedPhotoPaths: answer.paths });
      }
    },
  };
}
