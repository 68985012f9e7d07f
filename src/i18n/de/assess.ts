import type { assess as english } from '../en/assess';

export const assess: typeof english = {
  start: 'Start',
  startFailed:
    'Die Befahrung ließ sich nicht speichern. Geben Sie Speicher frei und versuchen Sie es erneut.',
  nameLabel: 'Name der Befahrung (optional)',
  shortNameLabel: 'Name (optional)',
  preview: {
    permissionTitle: 'Kamera und Standort',
    permissionMessage: 'Kerbline fragt beim Start nach beidem.',
    allow: 'Jetzt erlauben',
    errorTitle: 'Die Kamera ist nicht verfügbar',
    errorMessage: 'Schließen Sie andere Apps, die sie nutzen.',
  },
  gps: {
    accuracy: '±{{distance}}',
    accuracyLabel: 'GPS-Genauigkeit {{distance}}',
    weak: 'Schwach ±{{distance}}',
    searching: 'Suche GPS',
  },
  checklist: {
    title: 'Halterung',
    range: 'Platz für {{distance}}',
    horizon: 'Horizont gerade',
    tilted: '{{degrees}}° schief',
    aim: 'Aufrichten',
    lens: 'Linse sauber',
    confirm: 'Bestätigen',
    charger: 'Ladekabel steckt',
    plugIn: 'Anstecken',
    done: '{{item}}: ja',
  },
  blockers: {
    cameraPermission: {
      title: 'Kein Zugriff auf die Kamera',
      message:
        'Kerbline braucht die Kamera, um die Straße zu fotografieren. Erlauben Sie den Zugriff in den Einstellungen.',
    },
    locationPermission: {
      title: 'Kein Zugriff auf den Standort',
      message:
        'Kerbline braucht den Standort, um die Strecke zu messen und jedes Bild zu verorten. Erlauben Sie den Zugriff in den Einstellungen.',
    },
    approximateLocation: {
      title: 'Genauer Standort ist aus',
      message:
        'Mit dem ungefähren Standort lässt sich kein Bild einer Straße zuordnen. Schalten Sie den genauen Standort in den Einstellungen ein.',
    },
    locationOff: {
      title: 'Die Ortung ist aus',
      message:
        'Kerbline misst die Strecke per GPS. Schalten Sie die Ortung in den Einstellungen ein.',
    },
    storageFull: {
      title: 'Der Speicher ist voll',
      message:
        'Die Aufnahme braucht mehr als 500 MB freien Speicher. Löschen Sie die lokalen Kopien hochgeladener Befahrungen.',
    },
    batteryEmpty: {
      title: 'Der Akku ist fast leer',
      message: 'Schließen Sie das Ladekabel an, um aufzunehmen.',
    },
  },
  freeUpSpace: 'Speicher freigeben',
  lowStorage: 'Wenig Speicher',
  lowStorageAt: 'Wenig Speicher: noch {{distance}}',
  chargerDisconnected: 'Kein Ladekabel',
  chargerDisconnectedAt: 'Kein Ladekabel: Akku {{level}}',
  interrupted: {
    title: 'Aufnahme unterbrochen',
    saved_one:
      '{{name}}: {{distance}} und {{count, number}} Bild sind gesichert.',
    saved_other:
      '{{name}}: {{distance}} und {{count, number}} Bilder sind gesichert.',
    finish: 'Beenden',
  },
  recording: 'Aufnahme',
  states: {
    starting: {
      title: 'Startet',
      message: 'Kamera und GPS werden vorbereitet.',
    },
    paused: {
      title: 'Pausiert',
      message: 'Die Kamera ist aus.',
    },
    interrupted: {
      title: 'Pausiert',
      message: 'Es geht weiter, sobald Sie zu Kerbline zurückkehren.',
    },
    waitingForGps: {
      title: 'Warten auf GPS',
      message: 'Es geht von selbst weiter.',
    },
    tooFast: {
      title: 'Zu schnell',
      message: 'Die Kamera schafft bis zu {{speed}}.',
    },
    cameraStopped: {
      title: 'Kamera ausgefallen',
      message: 'Sie startet neu. Ihre Bilder sind gesichert.',
    },
    stopping: {
      title: 'Speichert',
      message: 'Das letzte Bild wird gespeichert.',
    },
  },
  figures: {
    distance: 'Strecke',
    speed: 'Tempo',
    images: 'Bilder',
    time: 'Zeit',
    free: 'Frei',
    unknown: '–',
  },
  miniMap: 'Karte der gefahrenen Strecke in der Nähe',
  pause: 'Pause',
  resume: 'Weiter',
  stop: 'Stopp',
  confirmStop: {
    title: 'Aufnahme beenden?',
    message: 'Die Befahrung wird gespeichert und zum Hochladen vorgemerkt.',
    stop: 'Beenden',
    cancel: 'Fortsetzen',
  },
  outcomes: {
    empty: {
      title: 'Nichts aufgenommen',
      message:
        'Es wurde kein Bild gespeichert, daher wird nichts hochgeladen. Kerbline fotografiert während der Fahrt.',
    },
    unfinished: {
      title: 'Die Befahrung ist nicht beendet',
      message:
        'Das Telefon konnte nicht speichern. Ihre Bilder sind gesichert. Geben Sie Speicher frei und tippen Sie auf Beenden.',
    },
    storageFull: {
      title: 'Beendet: Der Speicher ist voll',
      message:
        'Weniger als 500 MB sind frei. Ihre Bilder sind gesichert. Laden Sie sie hoch und löschen Sie dann die lokale Kopie.',
    },
    batteryEmpty: {
      title: 'Beendet: Der Akku ist fast leer',
      message:
        'Ihre Bilder sind gesichert und vorgemerkt. Schließen Sie vor dem nächsten Start das Ladekabel an.',
    },
    writeFailed: {
      title: 'Beendet: Bilder ließen sich nicht speichern',
      message:
        'Die früheren Bilder sind gesichert und vorgemerkt. Prüfen Sie den freien Speicher und starten Sie erneut.',
    },
    imageLimit: {
      title: 'Beendet: Diese Befahrung ist voll',
      message:
        'Ihre Bilder sind gesichert und vorgemerkt. Starten Sie eine neue Befahrung.',
    },
  },
};
