export const common = {
  appName: 'Hyakunin Isshu',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  retry: 'Try again',
  goHome: 'Go to Home',
  locked: 'Locked',
  reportCardError: 'Report an error in this card',
  sendFeedback: 'Send bug/request',
  tabs: {
    home: 'Home',
    courses: 'Courses',
    library: 'Library',
    progress: 'Progress',
    settings: 'Settings',
  },
  notFound: { title: 'This page was not found', message: 'The link may be mistyped.' },
} as const;
