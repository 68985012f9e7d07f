export const common = {
  appName: 'Kerbline',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  retry: 'Try again',
  openSettings: 'Open Settings',
  loading: 'Loading',
  list: 'List',
  map: 'Map',
  mapUnavailable: 'The map is not available',
  percent: '{{value}}%',
  tabs: { Assess: 'Assess', Uploads: 'Uploads', WorkOrders: 'Work Orders' },
  time: {
    today: 'Today',
    yesterday: 'Yesterday',
    justNow: 'just now',
    minutes: '{{minutes}} min',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    minutesAgo: '{{minutes}} min ago',
    hoursAgo: '{{hours}} h ago',
    daysAgo_one: '{{count}} day ago',
    daysAgo_other: '{{count}} days ago',
  },
  storageProblem: {
    title: 'Some saved data could not be opened',
    unreadable:
      'It stays on this phone untouched. Tell your administrator, and do not reinstall the app.',
    newerVersion:
      'A newer version of Kerbline saved it. It is safe: update the app to see it again.',
    writeFailedTitle: 'This phone could not save',
    writeFailed:
      'Free up space. Your latest settings and drafts may be lost when the app closes.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your images and work orders are safe on this phone.',
  },
};
