export const startup = {
  corrupt: {
    title: 'Your records cannot be read',
    message:
      'The damaged file stays on this device. You can start over with empty records, and restore your purchase in Settings.',
    action: 'Start over',
  },
  newerSchema: {
    title: 'Please update the app',
    message:
      'Your records were saved by a newer version. They are safe, and open after the update.',
    action: 'Try again',
  },
  unavailable: {
    title: 'Your records could not be opened',
    message: 'Check that this device has free storage, then try again.',
    action: 'Try again',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved records are safe.',
    action: 'Restart',
  },
  writeFailure: {
    title: 'That could not be saved',
    message: 'Nothing was changed. Check that this device has free storage, then try again.',
  },
} as const;
