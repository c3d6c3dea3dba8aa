export const reminder = {
  title: 'Daily reminder',
  subtitle: 'Not sent once the day’s goal is met',
  time: 'Reminder time',
  failures: {
    permissionDenied: 'Notifications are not allowed, so the reminder is off.',
    schedulingFailed: 'The reminder could not be set. Please switch it on again.',
  },
  openSystemSettings: 'Open device settings',
  notification: {
    title: 'Time for today’s poems',
    body: 'One lesson takes only a few minutes.',
  },
} as const;
