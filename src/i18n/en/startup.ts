/** Shown before i18next exists, so these texts are read directly and are not a namespace. */
export const startup = {
  title: 'Kerbline could not start',
  message:
    'Nothing was deleted. Try again, or restart the phone. Do not reinstall the app: that would remove images that are not uploaded yet.',
  details: 'For your administrator',
  retry: 'Try again',
};
