import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Kerbline',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  retry: 'Erneut versuchen',
  openSettings: 'Einstellungen öffnen',
  loading: 'Wird geladen',
  list: 'Liste',
  map: 'Karte',
  mapUnavailable: 'Die Karte ist nicht verfügbar',
  percent: '{{value}}\u00a0%',
  tabs: { Assess: 'Erfassen', Uploads: 'Uploads', WorkOrders: 'Aufträge' },
  time: {
    today: 'Heute',
    yesterday: 'Gestern',
    justNow: 'gerade eben',
    minutes: '{{minutes}} Min.',
    hoursAndMinutes: '{{hours}} Std. {{minutes}} Min.',
    minutesAgo: 'vor {{minutes}} Min.',
    hoursAgo: 'vor {{hours}} Std.',
    daysAgo_one: 'vor {{count}} Tag',
    daysAgo_other: 'vor {{count}} Tagen',
  },
  storageProblem: {
    title: 'Einige Daten ließen sich nicht öffnen',
    unreadable:
      'Sie bleiben unverändert auf diesem Telefon. Informieren Sie Ihren Admin und installieren Sie die App nicht neu.',
    newerVersion:
      'Eine neuere Version von Kerbline hat sie gespeichert. Sie sind gesichert: Aktualisieren Sie die App, um sie wieder zu sehen.',
    writeFailedTitle: 'Speichern fehlgeschlagen',
    writeFailed:
      'Geben Sie Speicher frei. Ihre letzten Einstellungen und Entwürfe können beim Schließen der App verloren gehen.',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Ihre Bilder und Aufträge sind auf diesem Telefon gesichert.',
  },
};
