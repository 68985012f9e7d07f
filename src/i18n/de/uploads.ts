import type { uploads as english } from '../en/uploads';

export const uploads: typeof english = {
  images_one: '{{count, number}}\u00a0Bild',
  images_other: '{{count, number}}\u00a0Bilder',
  progress_one: '{{sent}} von {{total}} Bild, {{percent}}',
  progress_other: '{{sent}} von {{total}} Bildern, {{percent}}',
  progressLabel: 'Fortschritt des Uploads',
  inspectionProgressLabel: 'Upload von {{name}}',
  timeLeft: 'noch {{duration}}',
  retrying: 'Der Server antwortet nicht. Neuer Versuch folgt.',
  confirming: 'Fast fertig',
  gate: {
    open: 'Lädt hoch',
    signInRequired: 'Zum Fortsetzen anmelden',
    background: 'Zum Fortsetzen App öffnen',
    waitingForWifi: 'Warten auf WLAN',
    offline: 'Warten auf Verbindung',
    meteredWifi: 'Dieses WLAN kann Geld kosten',
    meteredWifiDeclined: 'Warten auf WLAN',
  },
  metered: {
    question: 'Es scheint ein Hotspot zu sein. {{size}} darüber senden?',
    send: 'Senden',
    wait: 'Warten',
  },
  unnamed: 'Befahrung',
  statuses: {
    recording: 'Unterbrochen',
    queued: 'Wartet',
    uploading: 'Lädt hoch',
    paused: 'Pausiert',
    uploaded: 'Hochgeladen',
    processing: 'In Auswertung',
    analyzed: 'Ausgewertet',
    failed: 'Fehler',
  },
  grade: 'Note {{grade}}',
  notRated: 'Nicht bewertet',
  coverage: '{{percent}} erfasst',
  notes: {
    interrupted: 'Unter Erfassen fortsetzen oder beenden.',
    analyzing: 'Die Bilder werden anonymisiert und bewertet.',
    analysisFailed: 'Die Auswertung brach ab. Ihr Upload ist gesichert.',
    exhausted_one:
      '{{count, number}} Bild wurde nicht hochgeladen. Es ist auf diesem Telefon gesichert.',
    exhausted_other:
      '{{count, number}} Bilder wurden nicht hochgeladen. Sie sind auf diesem Telefon gesichert.',
    unconfirmed:
      'Der Upload wurde nicht bestätigt. Die Bilder sind auf diesem Telefon gesichert.',
    refused:
      'Der Server hat den Upload abgelehnt. Die Bilder sind auf diesem Telefon gesichert. Hilft Wiederholen nicht, informieren Sie Ihren Admin.',
    damaged:
      'Einige Positionen sind nicht lesbar. Die Bilder bleiben auf diesem Telefon. Wiederholen sendet alle mit Position.',
    lost_one:
      '{{count, number}} Bild fehlte auf dem Telefon oder war beschädigt und wurde ausgelassen.',
    lost_other:
      '{{count, number}} Bilder fehlten auf dem Telefon oder waren beschädigt und wurden ausgelassen.',
  },
  menu: {
    label: 'Optionen für {{name}}',
    open: 'Auf der Karte zeigen',
    retry: 'Wiederholen',
    deleteLocalCopy: 'Lokale Kopie löschen',
    onPhone: '{{size}} auf diesem Telefon',
    notOnPhone: 'Keine lokale Kopie',
  },
  deleted: '{{size}} freigegeben. Die Befahrung bleibt auf dem Server.',
  deleteFailed:
    'Die lokale Kopie ließ sich nicht löschen. Versuchen Sie es erneut.',
  retryFailed:
    'Der Server ist nicht erreichbar. Versuchen Sie es erneut, sobald Sie online sind.',
  empty: {
    title: 'Noch keine Befahrungen – starten Sie eine unter Erfassen',
    action: 'Zu Erfassen',
  },
};
