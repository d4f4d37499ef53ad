export const storage = {
  areas: {
    presets: 'presets',
    log: 'log entries',
    favorites: 'favourites',
    settings: 'settings',
  },
  areaSeparator: ', ',
  readFailed: 'Could not load your {{name}}. Nothing has been overwritten.',
  saveFailed: 'Could not save. Your change is kept only until the app closes.',
  readFailedTitle: 'Some {{name}} could not be loaded',
  unsavedTitle: 'Your {{name}} are not saved',
  causes: {
    unreadable:
      'The storage on this device did not respond. What you saved earlier has been left as it is.',
    corrupt: 'The saved data is damaged. It is left as it is until you discard it.',
    newerSchema: 'A newer version of Kizami saved this data. Update the app to open it.',
  },
  unsavedWarning: 'Your latest changes will be lost when the app closes.',
  retry: 'Retry',
  retryFailed: 'That did not work. Nothing has been deleted.',
  loaded: 'Your {{name}} are loaded',
  saved: 'Your {{name}} are saved',
  discard: 'Discard',
  discardTitle: 'Discard the unreadable {{name}}?',
  discardMessage:
    'The data that could not be loaded is deleted from this device. Everything you can see now is kept. This cannot be undone.',
  discardConfirm: 'Discard data',
  discarded: 'The unreadable data was discarded',
  discardFailed: 'Could not discard the data. Restart the device and try again.',
  recovery: {
    title: 'Something went wrong',
    description: 'This screen could not be shown. Your saved presets and log are not affected.',
    restart: 'Try again',
    restartWithDefaults: 'Reopen at 120 BPM, 4/4',
    details: 'Error details',
  },
};
